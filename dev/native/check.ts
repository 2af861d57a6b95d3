// Checks as much of a release as can be checked without Xcode or the Android SDK.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkContents, compileToBytecode, MACHINE, makeBundle } from './bundle';
import { checkLicenses } from './licenses';
import { checkAutolinking, checkCodegen } from './linking';
import { checkAndroidPrivacy, checkIosPrivacy } from './privacy';
import { PLATFORMS, type Platform } from './project';

/** Gives the modules in the platform's bundle. */
function check(scratch: string, platform: Platform): string[] {
  const report = (result: string): void => console.log(`${platform}: ${result}`);

  const linked = checkAutolinking(scratch, platform);
  report(`${linked.length} native packages link`);

  report(`codegen writes ${checkCodegen(scratch, platform)} files`);

  if (platform === 'ios') checkIosPrivacy();
  else checkAndroidPrivacy(linked);
  report('the privacy settings hold');

  const bundle = makeBundle(scratch, platform);
  checkContents(bundle, platform, linked);
  report(`the release bundle has ${bundle.modules.length} modules and no tooling`);

  const bytes = compileToBytecode(scratch, bundle);
  report(
    bytes === null
      ? `BYTECODE NOT CHECKED: Hermes ships no compiler for ${MACHINE}`
      : `it compiles to ${(bytes / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
  return bundle.modules;
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'bookcubby-native-'));
try {
  const modules = PLATFORMS.flatMap((platform) => check(scratch, platform));
  checkLicenses(modules, { update: process.argv.includes('--update-licenses') });
  console.log('the Licenses screen is up to date');
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
