import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The day, as `YYYY-MM-DD`, on which an instant falls in the device's time zone. */
export function toCalendarDate(instant: Date | string): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The local midnight with which a day begins. */
export function fromCalendarDate(day: string): Date {
  return parseISO(day);
}

export function daysAfter(day: string, count: number): string {
  return toCalendarDate(addDays(fromCalendarDate(day), count));
}

export function daysBetween(earlier: string, later: string): number {
  return differenceInCalendarDays(fromCalendarDate(later), fromCalendarDate(earlier));
}

/** "Jan 14", with the year once the day is far enough off to need it. */
export function formatDay(day: string, today: string): string {
  const isNear = Math.abs(daysBetween(day, today)) < 180;
  return format(fromCalendarDate(day), isNear ? 'MMM d' : 'MMM d, yyyy');
}

/** "January 14, 2027". */
export function formatFullDay(day: string): string {
  return format(fromCalendarDate(day), 'MMMM d, yyyy');
}
