import { createDailyQuota } from '../../backend/services/dailyQuota';

afterEach(() => jest.useRealTimers());

it.each([
  ['stays used up until the end of the UTC day', '2026-03-12T23:59:59Z', false],
  ['resets at 00:00 UTC', '2026-03-13T00:00:00Z', true],
])('%s', (_name, secondRequestTime, isAllowed) => {
  jest.useFakeTimers({ now: new Date('2026-03-12T08:00:00Z') });
  const quota = createDailyQuota(1);
  quota.tryConsume();

  jest.setSystemTime(new Date(secondRequestTime));

  expect(quota.tryConsume()).toBe(isAllowed);
});
