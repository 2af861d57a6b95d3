import { chromium, type Browser } from '@playwright/test';
import { spawn } from 'node:child_process';
import path from 'node:path';
import { chromiumOptions } from './chromium';

/** Runs `work` with a browser and a preview of its own, given the minified page's address. */
export async function withPreview<Result>(
  work: (browser: Browser, address: string) => Promise<Result>,
): Promise<Result> {
  const server = spawn(process.execPath, [path.join(__dirname, 'serve.js')], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const origin = await new Promise<string>((resolve, reject) => {
      server.once('exit', () => reject(new Error('The preview did not start.')));
      server.stdout.on('data', (text) => /http:\/\/[\d.:]+/.exec(String(text))?.forEach(resolve));
    });
    await buildBundle(`${origin}/minified`);
    const browser = await chromium.launch(chromiumOptions());
    return await work(browser, `${origin}/minified`).finally(() => browser.close());
  } finally {
    server.kill();
  }
}

/** A first build takes longer than a browser should be kept waiting. */
export async function buildBundle(pageAddress: string): Promise<void> {
  const page = await (await fetch(pageAddress)).text();
  const response = await fetch(new URL(/src="(.+?)"/.exec(page)![1]!, pageAddress));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview did not build: ${body}`);
}
