import dayjs, {type Dayjs} from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';
import type {FrameDate} from './frameParams';
import {formatDay} from './wallClockTime';

dayjs.extend(utcPlugin);

const RETRO_YEAR = 1998;

/** A UTC date has the same fields in every time zone, so no zone shifts the wall-clock time. */
function parseWallClockTime(wallClockTime: string): Dayjs {
  return dayjs.utc(wallClockTime);
}

/** Returns the date that frames print, at the time of day of the capture, or null for "None". */
export function getPrintedDate(date: FrameDate, capturedAt: string): Dayjs | null {
  const capturedDate = parseWallClockTime(capturedAt);
  switch (date.mode) {
    case 'taken':
      return capturedDate;
    case '1998':
      return capturedDate.year(RETRO_YEAR);
    case 'today':
    case 'picked':
      return parseWallClockTime(`${date.day}T${capturedAt.split('T')[1]}`);
    case 'none':
      return null;
  }
}

/** Returns the day of `getPrintedDate`, as in `2019-07-04`. */
export function getPrintedDay(date: FrameDate, capturedAt: string): string | null {
  const printedDate = getPrintedDate(date, capturedAt);
  return printedDate && formatDay(printedDate);
}

export function getCapturedDay(capturedAt: string): string {
  return formatDay(parseWallClockTime(capturedAt));
}
