import { listWeekDates } from '@/domain/calendar';
import { updateCustomer } from '@/domain/customers';
import { addRunningHours, buildYearOverview, listDayHours } from '@/domain/periodHours';
import {
  buildEntry,
  buildOtherCustomerEntry,
  buildTimer,
  buildTwoCustomerData,
  CUSTOMER_ID,
  OTHER_CUSTOMER_ID,
} from '@test/support/builders';

const data = buildTwoCustomerData({
  timeEntries: [
    buildEntry({ date: '2025-12-31' }),
    buildEntry({ date: '2026-03-31' }),
    buildOtherCustomerEntry({ date: '2026-03-31', start: '18:00', end: '20:00', mode: 'onsite' }),
    buildEntry({ date: '2026-04-01', end: '09:20' }),
  ],
});

describe('day hours', () => {
  it('cover a week across a month boundary', () => {
    expect(listDayHours(data, listWeekDates('2026-04-01')).map((day) => day.total)).toEqual([
      0, 1000, 33, 0, 0, 0, 0,
    ]);
  });

  it('are split by customer', () => {
    expect(listDayHours(data, ['2026-03-31'])[0]?.byCustomer).toMatchObject([
      { customer: { id: OTHER_CUSTOMER_ID }, hundredths: 200 },
      { customer: { id: CUSTOMER_ID }, hundredths: 800 },
    ]);
  });

  it("follow the customer's rounding, like the sheet", () => {
    const roundedData = updateCustomer(data, CUSTOMER_ID, { roundingMinutes: 30 });
    expect(listDayHours(roundedData, ['2026-04-01'])[0]?.total).toBe(50);
  });

  it('add a running timer to each of its days', () => {
    const days = listDayHours(data, ['2026-03-31', '2026-04-01']);
    const runningDays = addRunningHours(
      days,
      data,
      buildTimer('2026-03-31T23:00'),
      new Date('2026-04-01T00:30'),
    );
    expect(runningDays.map((day) => day.total)).toEqual([1100, 83]);
  });
});

describe('the year overview', () => {
  const overview = buildYearOverview(data, 2026);

  it('has the hours of all twelve months', () => {
    expect(overview.months.map((month) => month.total)).toEqual([
      0, 0, 1000, 33, 0, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });

  it('ranks the customers by hours', () => {
    expect(overview.byCustomer.map((share) => share.hundredths)).toEqual([833, 200]);
  });

  it('splits the total by mode', () => {
    expect(overview).toMatchObject({ total: 1033, remote: 833, onsite: 200 });
  });
});
