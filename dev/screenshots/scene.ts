import type { Teacher } from '../preview/Teacher';

/** A name to tap, or anything else to do. */
export type Step = string | RegExp | ((teacher: Teacher) => Promise<unknown>);

/** By name: the steps from the Library to a screen, sheet or dialog. */
export type Scenes = Record<string, Step[]>;

export const tab =
  (name: string): Step =>
  (teacher) =>
    teacher.goTo(name);

export const tick =
  (name: string | RegExp): Step =>
  (teacher) =>
    teacher.tap(name, 'checkbox');

export const type =
  (label: string | RegExp, text: string): Step =>
  (teacher) =>
    teacher.type(label, text);

export const choose =
  (label: string, option: string): Step =>
  (teacher) =>
    teacher.choose(label, option);

export const scan =
  (code: string): Step =>
  (teacher) =>
    teacher.enterIsbn(code);

export const pick =
  (button: RegExp, name: string, content: string): Step =>
  (teacher) =>
    teacher.pickFile(button, name, content);

export const see =
  (text: string): Step =>
  ({ page }) =>
    page.getByText(text).first().waitFor();

/** Long enough for a sheet to rise and a pressed button to recover. */
const SETTLE_MS = 450;

export async function play(
  teacher: Teacher,
  address: string,
  steps: readonly Step[],
): Promise<void> {
  await teacher.open(address);
  for (const step of steps) await (typeof step === 'function' ? step(teacher) : teacher.tap(step));
  await teacher.page.waitForTimeout(SETTLE_MS);
}
