import { z } from 'zod';
import { LIMITS } from './limits';
import { tidy, uniqueNames, wholeCharacters } from './text';

const tooLong = (max: number): string => `Use ${max} characters or fewer`;

export const id = z.uuid();
/** Always UTC to the millisecond, so that string order is time order. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());
export const calendarDate = z.iso.date();

export const line = (max: number): z.ZodString => z.string().overwrite(tidy).max(max, tooLong(max));

export const wholeNumber = (min: number, max: number): z.ZodInt => {
  const outOfRange = `Use a whole number from ${min} to ${max}`;
  return z.int(outOfRange).min(min, outOfRange).max(max, outOfRange);
};

export const name = line(LIMITS.name);
export const names = z.array(name).overwrite(uniqueNames);
export const ids = z.array(id).overwrite((list) => [...new Set(list)]);
export const level = wholeNumber(1, LIMITS.level);

export const notes = z
  .string()
  .overwrite((text) => wholeCharacters(text).replaceAll('\0', '').trim())
  .max(LIMITS.notes, tooLong(LIMITS.notes));
