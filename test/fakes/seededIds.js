import { createHash } from 'node:crypto';

/** An `IdSource` whose UUIDs are the same on each run but, like real ones, in no order. */
export function seededIds(seed = 1) {
  let count = 0;
  return () =>
    createHash('md5')
      .update(`${seed} ${count++}`)
      .digest('hex')
      .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
