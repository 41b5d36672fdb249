import { getLocalDate, isWeekend, listWeekDates, shiftDate, shiftMonth } from '@/domain/calendar';

it.each(['00:00', '23:59'])('reads the local date at %s', (time) => {
  expect(getLocalDate(new Date(`2026-03-10T${time}`))).toBe('2026-03-10');
});

it.each([
  ['2026-03-08', '2026-03-09'],
  ['2026-04-05', '2026-04-06'],
  ['2026-10-25', '2026-10-26'],
  ['2028-02-28', '2028-02-29'],
  ['2026-12-31', '2027-01-01'],
])('shifts %s to %s', (date, expectedDate) => {
  expect(shiftDate(date, 1)).toBe(expectedDate);
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});

it('ends a week on Sunday', () => {
  expect(listWeekDates('2026-03-29').at(-1)).toBe('2026-03-29');
});

it('counts Saturday and Sunday as the weekend', () => {
  expect(listWeekDates('2026-03-10').filter(isWeekend)).toEqual(['2026-03-14', '2026-03-15']);
});
