import {act, renderHook} from '@testing-library/react-native';
import {useToday} from '../../src/hooks/useToday';
import {installFakeClock} from '../support/faults';

installFakeClock();

it.each([
  [1, new Date(2027, 0, 10)],
  [25, new Date(2027, 0, 11)],
])('returns the new day %i h after 23:30', (hourCount, expectedDay) => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 30));
  const {result} = renderHook(useToday);

  act(() => jest.advanceTimersByTime(hourCount * 3_600_000));

  expect(result.current).toEqual(expectedDay);
});
