import { getHolidayMap } from '@/domain/holidays';

// Derived from the statutory rules and Easter Sunday: 5 April 2026 and 28 March 2027.
const FIXED_NATIONWIDE_DAYS = ['01-01', '05-01', '10-03', '12-25', '12-26'];
const NATIONWIDE_DAYS = {
  2026: [...FIXED_NATIONWIDE_DAYS, '04-03', '04-06', '05-14', '05-25'],
  2027: [...FIXED_NATIONWIDE_DAYS, '03-26', '03-29', '05-06', '05-17'],
};

it.each([
  [2026, undefined, []],
  [2027, undefined, []],
  [2026, 'BY', ['01-06', '06-04', '08-15', '11-01']],
  [2027, 'BY', ['01-06', '05-27', '08-15', '11-01']],
  [2026, 'BE', ['03-08']],
  [2027, 'BE', ['03-08']],
  [2026, 'SN', ['10-31', '11-18']],
  [2027, 'SN', ['10-31', '11-17']],
] as const)('lists the holidays of %i for federalState %s', (year, federalState, stateDays) => {
  const expectedDates = [...NATIONWIDE_DAYS[year], ...stateDays].map((day) => `${year}-${day}`);
  expect([...getHolidayMap(year, federalState).keys()].sort()).toEqual(expectedDates.sort());
});
