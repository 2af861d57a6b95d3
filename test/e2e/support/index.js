import { test as base, expect } from '@playwright/test';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromiumOptions } from '../../../dev/preview/chromium';
import { barcodeVideo } from './barcodeVideo';
import { Librarian } from './Librarian';

export { expect };
export * from './isbns';

export const APP = `${process.env.PREVIEW_ORIGIN}/minified`;
export const PHONE = { width: 390, height: 844 };
export const PORTRAIT = { width: 820, height: 1180 };
export const LANDSCAPE = { width: 1180, height: 820 };

export const test = base.extend({
  videoFile: [
    async ({ browserName }, use) => {
      const folder = await mkdtemp(path.join(tmpdir(), `bookcubby-${browserName}-`));
      await use(path.join(folder, 'camera.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ videoFile }, use) =>
    use(
      chromiumOptions(
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoFile}`,
      ),
    ),

  /** Sets what the camera will see when it next opens. It starts each test on a blank page. */
  holdUp: [
    async ({ videoFile }, use) => {
      const holdUp = (code) => writeFile(videoFile, barcodeVideo(code));
      await holdUp();
      await use(holdUp);
    },
    { auto: true },
  ],

  /** Every test also checks that the console stays clean and that nothing leaves the machine. */
  page: async ({ page }, use) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    page.on('request', (request) => {
      if (!request.url().includes('//127.0.0.1:')) complaints.push(request.url());
    });
    await use(page);
    expect(complaints).toEqual([]);
  },

  /** At a new install, on the morning of March 1, 2027. */
  teacher: async ({ page }, use) => {
    await page.clock.setSystemTime('2027-03-01T09:00:00-05:00');
    const teacher = new Librarian(page);
    await teacher.open(APP);
    await use(teacher);
  },
});
