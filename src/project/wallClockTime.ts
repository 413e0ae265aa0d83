import dayjs, {type Dayjs} from 'dayjs';
import {z} from 'zod/v3';

/** A date and time with no zone, as in `2019-07-04T23:30:00`. */
export const wallClockTimeSchema = z.string().datetime({local: true, precision: 0});

/** Returns what a clock in the phone's time zone shows at `date`. */
export function formatWallClockTime(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD[T]HH:mm:ss');
}

/** Returns the calendar day of `date`, as in `2019-07-04`. */
export function formatDay(date: Date | Dayjs): string {
  return dayjs(date).format('YYYY-MM-DD');
}
