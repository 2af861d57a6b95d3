import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { APP, ROOT, run, type Platform } from './project';

/** It brings ML Kit, which has no place in an iOS build. */
export const ANDROID_ONLY = 'react-native-vision-camera-barcode-scanner';

interface LinkConfig {
  dependencies: Record<string, { name: string; platforms: Partial<Record<Platform, unknown>> }>;
}

function nativeDependencies(platform: Platform): string[] {
  const manifest = fs.readFileSync(path.join(APP, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifest) as { dependencies: Record<string, string> };
  return Object.keys(dependencies).filter((name) =>
    fs.existsSync(path.join(ROOT, 'node_modules', name, platform)),
  );
}

function linkedNames(config: string, platform: Platform): string[] {
  return Object.values((JSON.parse(config) as LinkConfig).dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name)
    .sort();
}

/** What the Podfile and settings.gradle ask for. */
function nativeBuildConfig(scratch: string, platform: Platform): string {
  const args = ['react-native-config', '--json', `--platform=${platform}`];
  return run(scratch, 'expo-modules-autolinking', args);
}

function expoModules(scratch: string, platform: Platform): string[] {
  const args = ['resolve', '--json', `--platform=${platform === 'ios' ? 'apple' : platform}`];
  const output = run(scratch, 'expo-modules-autolinking', args);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}

/** Every dependency with native code is linked. Gives the names of the linked packages. */
export function checkAutolinking(scratch: string, platform: Platform): string[] {
  const libraries = linkedNames(nativeBuildConfig(scratch, platform), platform);
  assert.deepEqual(linkedNames(run(scratch, 'react-native', ['config']), platform), libraries);

  const linked = new Set([...libraries, ...expoModules(scratch, platform)]);
  for (const name of nativeDependencies(platform)) {
    const wanted = platform === 'android' || name !== ANDROID_ONLY;
    assert.equal(linked.has(name), wanted, `${name} must ${wanted ? 'be' : 'not be'} linked`);
  }
  return [...linked];
}

/** Generates the linked libraries' native interfaces. Gives the number of files. */
export function checkCodegen(scratch: string, platform: Platform): number {
  // Codegen reads the libraries from here, as under CocoaPods. Without the file it searches by
  // itself, finds React Native too, and writes into node_modules.
  const output = path.join(scratch, `codegen-${platform}`);
  const configFile = path.join(output, 'build/generated/autolinking/autolinking.json');
  fs.mkdirSync(path.dirname(configFile), { recursive: true });
  fs.writeFileSync(configFile, nativeBuildConfig(scratch, platform));

  run(scratch, 'react-native', ['codegen', `--platform=${platform}`, `--outputPath=${output}`]);

  const generated = fs
    .readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(cpp|h|java|mm)$/.test(file));
  assert(
    generated.some((file) => file.includes('ReactNativeFsSpec')),
    'Codegen did not reach the linked libraries',
  );
  return generated.length;
}
