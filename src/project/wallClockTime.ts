import {format} from 'date-fns/format';
import {z} from 'zod';

/** A date and time with no zone, as in `2019-07-04T23:30:00`. */
export const wallClockTimeSchema = z.iso.datetime({local: true, precision: 0});

/** Returns what a clock in the phone's time zone shows at `date`. */
export function formatWallClockTime(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Returns the calendar day of `date`, as in `2019-07-04`. */
export function formatDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
