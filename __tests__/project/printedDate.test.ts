import type {FrameDate} from '../../src/project/frameParams';
import {getPrintedDate, getPrintedDay} from '../../src/project/printedDate';

it.each<[FrameDate, string | null]>([
  [{mode: 'taken'}, '2019-07-04'],
  [{mode: '1998'}, '1998-07-04'],
  [{mode: 'today', day: '2027-01-09'}, '2027-01-09'],
  [{mode: 'picked', day: '1987-12-31'}, '1987-12-31'],
  [{mode: 'none'}, null],
])('prints %j as %s', (date, expectedDay) => {
  expect(getPrintedDay(date, '2019-07-04T23:30:00')).toBe(expectedDay);
});

it('moves a leap day to 28 February 1998', () => {
  expect(getPrintedDay({mode: '1998'}, '2024-02-29T12:00:00')).toBe('1998-02-28');
});

it('keeps the time of the capture on a picked day, even one that daylight saving skips', () => {
  const date = getPrintedDate({mode: 'picked', day: '2019-03-10'}, '2019-07-04T02:30:00');

  expect(date?.format('YYYY-MM-DD HH:mm')).toBe('2019-03-10 02:30');
});
