import { searchEntries } from '@/domain/entrySearch';
import { buildEntry, buildOtherCustomerEntry, OTHER_CUSTOMER_ID } from '@test/support/builders';

const january = buildEntry({ date: '2026-01-05', description: 'API Übergabe' });
const march = buildOtherCustomerEntry({ description: 'Review der API (v2)' });
const entries = [january, buildEntry(), march];

it('finds matches across months, newest first', () => {
  expect(searchEntries(entries, 'api', 10)).toEqual([march, january]);
});

it('requires every word, in any order and letter case', () => {
  expect(searchEntries(entries, ' ÜBER  api ', 10)).toEqual([january]);
});

it('reads the query as plain text', () => {
  expect(searchEntries(entries, '(v2', 10)).toEqual([march]);
});

it('stops at the limit', () => {
  expect(searchEntries(entries, 'api', 1)).toEqual([march]);
});

it('narrows the search to one customer', () => {
  expect(searchEntries(entries, 'api', 10, OTHER_CUSTOMER_ID)).toEqual([march]);
});
