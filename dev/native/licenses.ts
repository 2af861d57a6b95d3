import { groupBy } from '@bookcubby/rules';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { APP, ROOT } from './project';

const NOTICES = path.join(APP, 'src/features/settings/licenses.json');
const PACKAGE_FOLDER = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT = /^\W*(copyright\W+(?:c\W+)?(?:\d{4}|(?<=\(c\) )).*)$/im;
/** Where the words that a license shares with others of its kind begin. */
const TERMS =
  /(?:Permission (?:is hereby|to use)|Redistribution and use|SIL OPEN FONT LICENSE|Apache License)[^]*/;

interface Work {
  name: string;
  license: string;
  text: string;
}

function readWork(folder: string): Work {
  const read = (file: string): string => fs.readFileSync(path.join(ROOT, folder, file), 'utf8');
  const { name, license } = JSON.parse(read('package.json')) as Work;
  const files = fs.readdirSync(path.join(ROOT, folder)).filter((file) => /^licen[cs]e/i.test(file));
  if (files.includes('LICENSE_FONT'))
    return { name, license: 'OFL-1.1', text: read('LICENSE_FONT') };
  return { name, license, text: files.map(read).join('\n') };
}

function noticesFor(modules: readonly string[]): unknown {
  const folders = new Set(modules.flatMap((module) => PACKAGE_FOLDER.exec(module) ?? []));
  const byName = new Map(
    [...folders]
      .sort()
      .map(readWork)
      .map((work) => [work.name, work]),
  );
  return [...groupBy(byName.values(), (work) => work.license)].map(([license, works]) => ({
    license,
    terms: works
      .map(({ text }) => TERMS.exec(text)?.[0])
      .find(Boolean)
      ?.replace(/(\S) *\r?\n *(?=\S)/g, '$1 ')
      .trim(),
    works: works.map(({ name, text }) => ({
      name,
      copyright: COPYRIGHT.exec(text)?.[1]?.trim() ?? '',
    })),
  }));
}

/** The Licenses screen must credit exactly the packages that the release bundles hold. */
export function checkLicenses(modules: readonly string[], { update }: { update: boolean }): void {
  const notices = `${JSON.stringify(noticesFor(modules), null, 2)}\n`;
  if (update) fs.writeFileSync(NOTICES, notices);
  assert(
    fs.readFileSync(NOTICES, 'utf8') === notices,
    'The Licenses screen is out of date. Run: npm run check:native -- --update-licenses',
  );
}
