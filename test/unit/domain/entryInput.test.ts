import {
  createEntryTimesInput,
  resolveEntryTimes,
  type EntryTimesInput,
} from '@/domain/entryInput';
import { getDurationMinutes } from '@/domain/entryTimes';
import type { TimeEntry } from '@/models/timeEntry';
import { buildEntry } from '@test/support/builders';

function resolveNew(changes: Partial<EntryTimesInput>) {
  return resolveEntryTimes({ ...createEntryTimesInput(buildEntry()), ...changes }, true);
}

function resolveEdit(original: TimeEntry, changes: Partial<EntryTimesInput>) {
  return resolveEntryTimes({ ...createEntryTimesInput(original), ...changes }, false, original)
    .times!;
}

function buildOffsets(startUtcOffsetMinutes?: number, endUtcOffsetMinutes?: number) {
  return { startUtcOffsetMinutes, endUtcOffsetMinutes };
}

describe('a new entry', () => {
  it('reads an end of 00:00 as 24:00', () => {
    expect(resolveNew({ start: '23:00', end: '00:00' }).times?.end).toBe('24:00');
  });

  it.each(['09:00', '08:59'])('rejects the end %s for a start of 09:00', (end) => {
    expect(resolveNew({ end })).toEqual({ errors: { end: 'endNotAfterStart' } });
  });

  it('accepts a break as long as the entry', () => {
    expect(resolveNew({ breakText: '480' }).times?.breakMinutes).toBe(480);
  });

  it('rejects a break longer than the entry', () => {
    expect(resolveNew({ breakText: '481' })).toEqual({ errors: { breakText: 'breakTooLong' } });
  });

  it.each([
    ['2026-03-10', '23:00', '24:00', 60],
    ['2026-03-10', '00:00', '24:00', 1440],
    ['2026-03-29', '01:00', '04:00', 120],
    ['2026-10-25', '01:00', '04:00', 240],
    ['2026-10-25', '00:00', '24:00', 1500],
  ])('on %s from %s to %s lasts %i minutes', (date, start, end, expectedMinutes) => {
    expect(getDurationMinutes(resolveNew({ date, start, end }).times!)).toBe(expectedMinutes);
  });

  it('reads a repeated time as its first occurrence', () => {
    expect(resolveNew({ date: '2026-10-25', start: '02:30' }).times?.startUtcOffsetMinutes).toBe(
      120,
    );
  });

  it.each(['start', 'end'])('rejects a nonexistent %s', (field) => {
    expect(resolveNew({ date: '2026-03-29', start: '01:00', [field]: '02:30' })).toEqual({
      errors: { [field]: 'timeDoesNotExist' },
    });
  });
});

describe('an edited entry', () => {
  it.each([
    [120, 270],
    [60, 210],
  ])('keeps the start offset %i when the end changes', (offset, expectedMinutes) => {
    const entry = buildEntry({ date: '2026-10-25', start: '02:30', ...buildOffsets(offset, 60) });
    expect(getDurationMinutes(resolveEdit(entry, { end: '06:00' }))).toBe(expectedMinutes);
  });

  it('recomputes both offsets when the date changes', () => {
    const entry = buildEntry(buildOffsets(60, 60));
    expect(resolveEdit(entry, { date: '2026-07-01' })).toMatchObject(buildOffsets(120, 120));
  });

  it('keeps absent offsets while the times are unchanged', () => {
    const entry = buildEntry({ date: '2026-03-29', start: '01:00', end: '04:00' });
    expect(getDurationMinutes(resolveEdit(entry, {}))).toBe(180);
  });

  it('recomputes an automatic break, even with autoBreak off', () => {
    const entry = buildEntry({ end: '09:10', breakMinutes: 10, breakAuto: true });
    expect(resolveEdit(entry, { end: '12:00' })).toMatchObject({
      breakMinutes: 30,
      breakAuto: true,
    });
  });

  it('makes an automatic break explicit once a value is typed', () => {
    const entry = buildEntry({ breakMinutes: 30, breakAuto: true });
    expect(resolveEdit(entry, { breakText: '30' })).toMatchObject({
      breakMinutes: 30,
      breakAuto: false,
    });
  });
});

describe('an entry from another time zone', () => {
  const newYorkEntry = buildEntry(buildOffsets(-240, -240));
  const clockChangeEntry = buildEntry({
    date: '2026-03-08',
    start: '01:00',
    end: '04:00',
    ...buildOffsets(-300, -240),
  });

  it.each([{ end: '18:00' }, { start: '08:00' }])('grows by one hour with %j', (changes) => {
    expect(getDurationMinutes(resolveEdit(newYorkEntry, changes))).toBe(540);
  });

  it('keeps its duration on another date', () => {
    expect(getDurationMinutes(resolveEdit(newYorkEntry, { date: '2026-03-11' }))).toBe(480);
  });

  it("ignores the device zone's clock change when only the start offset matches", () => {
    const lagosEntry = buildEntry({
      date: '2026-03-29',
      start: '01:00',
      end: '05:00',
      ...buildOffsets(60, 60),
    });
    expect(getDurationMinutes(resolveEdit(lagosEntry, { end: '06:00' }))).toBe(300);
  });

  it('never pairs a lone stored offset with the device offset', () => {
    const entry = buildEntry(buildOffsets(undefined, -240));
    expect(getDurationMinutes(resolveEdit(entry, { start: '08:00' }))).toBe(540);
  });

  it('keeps its own clock change while it spans it', () => {
    expect(getDurationMinutes(resolveEdit(clockChangeEntry, { end: '06:00' }))).toBe(240);
  });

  it('drops its own clock change once it no longer spans it', () => {
    expect(
      getDurationMinutes(resolveEdit(clockChangeEntry, { start: '09:00', end: '17:00' })),
    ).toBe(480);
  });
});
