import { daysAfter, fromCalendarDate, toCalendarDate } from '@bookcubby/rules';
import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';

/** Timers stop while a tablet sleeps and its clock can be set, so one long wait would not do. */
const LONGEST_WAIT_MS = 60_000;

const readToday = (): string => toCalendarDate(new Date());

function watchCalendar(look: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const lookAndWait = (): void => {
    look();
    const untilMidnight = fromCalendarDate(daysAfter(readToday(), 1)).getTime() - Date.now();
    timer = setTimeout(lookAndWait, Math.min(untilMidnight, LONGEST_WAIT_MS));
  };
  lookAndWait();
  const returning = AppState.addEventListener('change', look);
  return () => {
    clearTimeout(timer);
    returning.remove();
  };
}

const TodayContext = createContext('');

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useSyncExternalStore(watchCalendar, readToday);
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Today as `YYYY-MM-DD`. It moves on at midnight and on return to the app. */
export function useToday(): string {
  return use(TodayContext);
}
