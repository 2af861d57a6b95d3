import AxeBuilder from '@axe-core/playwright';
import { Teacher } from '../../dev/preview/Teacher';
import { play } from '../../dev/screenshots/scene';
import { TOURS } from '../../dev/screenshots/scenes';
import { APP, CHARLOTTE, expect, test } from './support';

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// The contrast of both schemes is checked on the tokens, so one scheme for each screen is enough.
for (const { name: tour, query, scenes } of TOURS.filter(({ name }) => name !== 'extremes')) {
  for (const [index, [scene, steps]] of Object.entries(scenes).entries()) {
    test(`axe finds nothing serious: ${tour} ${scene}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });
      await play(new Teacher(page), APP + query, steps);

      expect(await seriousFindings(page)).toEqual([]);
    });
  }
}

test('a book is added, lent and returned by keyboard alone', async ({ teacher, page }) => {
  async function press(name, role = 'button') {
    const control = teacher.find(role, name);
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let stops = 0; stops < 60 && !(await hasFocus()); stops++)
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await press('Scan ISBN');
  await expect(teacher.find('textbox', 'Type an ISBN')).toBeFocused();
  await page.keyboard.type(`${CHARLOTTE}\nCharlotte’s Web`);
  await press('Save');
  await press('Students', 'tab');
  await press('Add Student');
  await page.keyboard.type('Maya R.');
  await press('Save');
  await press('Check out');
  await teacher.handScan(CHARLOTTE);
  await press('Check out 1 book');
  await teacher.sees('checked out to Maya R.');
  await press('Done');
  await press('Circulation', 'tab');
  await press(/^More for/);
  await teacher.seesRow('Mark lost');
  await page.keyboard.press('Escape');
  await teacher.seesNo('Mark lost');
  await press(/^More for/);
  await press('Return');

  await teacher.sees('0 out · 0 overdue · 1 returned today');
});
