import type { Browser } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { Teacher } from '../preview/Teacher';
import { withPreview } from '../preview/withPreview';
import { play } from './scene';
import { TOURS } from './scenes';

const WINDOWS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  sideways: { width: 844, height: 390 },
};
const REPAINT_MS = 150;

const wanted = new RegExp(process.argv[2] ?? '');
const shots = Object.entries(WINDOWS)
  .flatMap(([shape, viewport]) =>
    TOURS.flatMap(({ name: tour, query, scenes }) =>
      Object.entries(scenes).map(([scene, steps]) => ({
        name: `${shape}/${tour}-${scene}`,
        viewport,
        query,
        steps,
      })),
    ),
  )
  .filter(({ name }) => wanted.test(name));

async function takeShots(browser: Browser, address: string): Promise<void> {
  for (let shot = shots.shift(); shot; shot = shots.shift()) {
    const page = await browser.newPage({ viewport: shot.viewport });
    page.setDefaultTimeout(10_000);
    try {
      await play(new Teacher(page), address + shot.query, shot.steps);
    } catch (error) {
      console.error(`${shot.name}: ${String(error)}`);
      process.exitCode = 1;
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_MS);
      await page.screenshot({ path: `screenshots/${shot.name}-${colorScheme}.png` });
    }
    await page.close();
  }
}

void withPreview(async (browser, address) => {
  await Promise.all(
    Array.from({ length: availableParallelism() }, () => takeShots(browser, address)),
  );
  console.log('The pictures are in screenshots/.');
});
