import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import plist, { type PlistObject } from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { APP, ROOT } from './project';

/** With the last Android API level, where a permission has one. */
const RELEASE_PERMISSIONS = {
  'android.permission.ACCESS_NETWORK_STATE': undefined,
  'android.permission.CAMERA': undefined,
  'android.permission.VIBRATE': undefined,
  'android.permission.WRITE_EXTERNAL_STORAGE': '29',
};
const DATA_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];
const USAGE_TEXTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

interface Manifest {
  'uses-permission'?: { name: string; maxSdkVersion?: string; node?: string }[];
  application?: { allowBackup?: string; dataExtractionRules?: string };
}
type ExtractionRules = Record<string, { exclude?: { domain: string }[] }>;

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => tag === 'uses-permission' || tag === 'exclude',
});

function readXml<Root>(file: string, rootTag: string): Root | undefined {
  if (!fs.existsSync(file)) return undefined;
  return (xml.parse(fs.readFileSync(file, 'utf8')) as Record<string, Root>)[rootTag];
}

/** Later manifests win, as in Gradle's merge. */
function mergePermissions(manifests: (Manifest | undefined)[]): Record<string, unknown> {
  const merged = new Map<string, string | undefined>();
  for (const manifest of manifests) {
    for (const { name, maxSdkVersion, node } of manifest?.['uses-permission'] ?? []) {
      if (node === 'remove') merged.delete(name);
      else merged.set(name, maxSdkVersion);
    }
  }
  return Object.fromEntries(merged);
}

/** Sees the manifests of linked npm packages, but not those of the Maven libraries beneath them. */
export function checkAndroidPrivacy(linked: string[]): void {
  const sources = path.join(APP, 'android/app/src');
  const manifestIn = (...dir: string[]) =>
    readXml<Manifest>(path.join(...dir, 'AndroidManifest.xml'), 'manifest');
  const main = manifestIn(sources, 'main');
  const libraries = linked.map((name) =>
    manifestIn(ROOT, 'node_modules', name, 'android/src/main'),
  );

  assert.deepEqual(
    mergePermissions([...libraries, main, manifestIn(sources, 'release')]),
    RELEASE_PERMISSIONS,
  );
  assert.equal(main?.application?.allowBackup, 'false', 'Cloud backup must be off');
  assert.equal(main.application.dataExtractionRules, '@xml/data_extraction_rules');

  const rulesFile = path.join(sources, 'main/res/xml/data_extraction_rules.xml');
  const rules = readXml<ExtractionRules>(rulesFile, 'data-extraction-rules');
  for (const route of ['cloud-backup', 'device-transfer']) {
    const excluded = rules?.[route]?.exclude?.map(({ domain }) => domain);
    assert.deepEqual(excluded?.sort(), DATA_DOMAINS, `${route} must exclude all of the app's data`);
  }
}

export function checkIosPrivacy(): void {
  const read = (name: string) =>
    plist.parse(fs.readFileSync(path.join(APP, 'ios/Bookcubby', name), 'utf8')) as PlistObject;

  const info = read('Info.plist');
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription') && info[key]);
  assert.deepEqual(asked.sort(), USAGE_TEXTS);
  assert(!info.UIFileSharingEnabled, 'File sharing would show the database in the Files app');

  const declared = read('PrivacyInfo.xcprivacy');
  assert.equal(declared.NSPrivacyTracking, false, 'The app must declare no tracking');
  assert.deepEqual(declared.NSPrivacyCollectedDataTypes, [], 'The app must collect no data');
}
