/** A `Clock` that stands still until it is set. A time with no zone is local. */
export function settableClock(start = '2027-01-07T09:00') {
  let now = new Date(start);
  return Object.assign(() => new Date(now), {
    set(time) {
      now = new Date(time);
    },
    advanceDays(days) {
      now.setDate(now.getDate() + days);
    },
  });
}
