// Checks as much of a release as can be checked without Xcode or the Android SDK.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkContents, compileToBytecode, MACHINE, makeBundle } from './bundle';
import { checkAutolinking, checkCodegen } from './linking';
import { checkAndroidPrivacy, checkIosPrivacy } from './privacy';
import { PLATFORMS, type Platform } from './project';

function check(scratch: string, platform: Platform): void {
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
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'bookcubby-native-'));
try {
  for (const platform of PLATFORMS) check(scratch, platform);
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
