import type { Ports } from '@/ports';

/** Android has a date dialog of its own. On iOS the calendar sits in ours. */
export const DatePicker: Ports['DatePicker'];
