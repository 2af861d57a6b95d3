import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { ANDROID_ONLY } from './linking';
import { APP, ROOT, run, type Platform } from './project';

const TOOLING = /^(dev|test|bench)\//;
const PREVIEW_PACKAGES = ['idb-keyval', 'react-dom', 'react-native-web', 'sql.js', 'zxing-wasm'];

/** The builds that hermes-compiler ships. */
const HERMESC: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};
export const MACHINE = `${process.platform}-${process.arch}`;

export interface Bundle {
  file: string;
  /** Paths from the repository's root. */
  modules: string[];
}

/** With the options that Xcode's and Gradle's build phases pass. */
export function makeBundle(scratch: string, platform: Platform): Bundle {
  const file = path.join(scratch, `${platform}.bundle`);
  run(scratch, 'react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.join(APP, 'index.js')}`,
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${path.join(scratch, `${platform}-assets`)}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
  return { file, modules: sources.map((source) => path.relative(ROOT, source)) };
}

export function checkContents({ modules }: Bundle, platform: Platform, linked: string[]): void {
  const refuse = (why: string, isStray: (module: string) => boolean): void => {
    const strays = modules.filter(isStray);
    assert(strays.length === 0, `The ${platform} bundle holds ${why}:\n${strays.join('\n')}`);
  };
  const inPackage = (module: string, names: string[], folder = 'node_modules'): boolean =>
    names.some((name) => module.includes(`${folder}/${name}/`));

  assert(modules.includes('apps/tablet/src/device/index.ts'), 'The device adapters are missing');
  refuse('tooling', (module) => TOOLING.test(module));
  refuse("the preview's packages", (module) => inPackage(module, PREVIEW_PACKAGES));
  refuse('a second copy of a linked library', (module) =>
    inPackage(module, linked, '/node_modules'),
  );
  if (platform === 'ios') {
    refuse('a library that is not linked', (module) => inPackage(module, [ANDROID_ONLY]));
  }
}

/** Gives the size of the bytecode, or null if there is no compiler for this machine. */
export function compileToBytecode(scratch: string, { file }: Bundle): number | null {
  const build = HERMESC[MACHINE];
  if (!build) return null;

  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', build, 'hermesc');
  run(scratch, hermesc, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);
  return fs.statSync(`${file}.hbc`).size;
}
