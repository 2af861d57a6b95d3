import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT = path.resolve(__dirname, '../..');
export const APP = path.join(ROOT, 'apps/tablet');

/** Runs a program in the app's folder, with temporary files in `scratch`. Gives its output. */
export function run(scratch: string, program: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: APP,
    env: { ...process.env, TMPDIR: scratch },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${program} ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
