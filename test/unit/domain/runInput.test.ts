import { getWorkedMinutes } from '@/domain/entryTimes';
import {
  createEndInput,
  createRunInput,
  isProbablyForgotten,
  resolveRun,
  type RunInput,
} from '@/domain/runInput';
import type { Pause } from '@/models/runningTimer';
import { buildTimer } from '@test/support/builders';

import { buildPause, formatParts } from './support';

interface StopOptions extends Partial<RunInput> {
  pauses?: Pause[];
  autoBreak?: boolean;
}

function stopRun(localStart: string, localStop: string, options: StopOptions = {}) {
  const { pauses = [], autoBreak = false, ...corrections } = options;
  const timer = buildTimer(localStart, { pauses });
  const input = { ...createRunInput(timer, new Date(localStop)), ...corrections };
  return resolveRun(input, timer, autoBreak);
}

describe('whole minutes', () => {
  it('truncates the start and the end', () => {
    const { parts } = stopRun('2026-03-10T09:00:59', '2026-03-10T09:30:59');
    expect(formatParts(parts)).toEqual(['2026-03-10 09:00–09:30 break 0']);
  });

  it('makes a run last at least one minute', () => {
    const { parts } = stopRun('2026-03-10T09:00:10', '2026-03-10T09:00:40');
    expect(formatParts(parts)).toEqual(['2026-03-10 09:00–09:01 break 0']);
  });
});

describe('midnight', () => {
  it('splits Friday 11:00 plus 30 hours into 13 and 17 hours', () => {
    expect(formatParts(stopRun('2026-03-13T11:00', '2026-03-14T17:00').parts)).toEqual([
      '2026-03-13 11:00–24:00 break 0',
      '2026-03-14 00:00–17:00 break 0',
    ]);
  });

  it('splits at every midnight, also across a year boundary', () => {
    expect(formatParts(stopRun('2026-12-30T23:00', '2027-01-01T01:00').parts)).toEqual([
      '2026-12-30 23:00–24:00 break 0',
      '2026-12-31 00:00–24:00 break 0',
      '2027-01-01 00:00–01:00 break 0',
    ]);
  });

  it('keeps a run that ends at exactly midnight as one entry', () => {
    const { parts } = stopRun('2026-03-10T22:00', '2026-03-11T00:00');
    expect(formatParts(parts)).toEqual(['2026-03-10 22:00–24:00 break 0']);
  });

  it.each(['2026-03-10', '2026-03-11'])(
    'reads a picked end of 00:00 on %s as 24:00 of the start day',
    (date) => {
      expect(createEndInput('2026-03-10', date, '00:00')).toEqual({
        date: '2026-03-10',
        time: '24:00',
      });
    },
  );
});

describe('breaks', () => {
  it.each([
    {
      name: 'adds 30 automatic minutes for a blank field',
      breakText: '',
      autoBreak: true,
      breakMinutes: 30,
      breakAuto: true,
    },
    {
      name: 'adds none for a blank field without autoBreak',
      breakText: '',
      autoBreak: false,
      breakMinutes: 0,
      breakAuto: false,
    },
    {
      name: 'keeps an explicit 0',
      breakText: '0',
      autoBreak: true,
      breakMinutes: 0,
      breakAuto: false,
    },
    {
      name: 'keeps a typed break',
      breakText: ' 45 ',
      autoBreak: true,
      breakMinutes: 45,
      breakAuto: false,
    },
  ])('$name', ({ breakText, autoBreak, breakMinutes, breakAuto }) => {
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-10T13:00', { breakText, autoBreak });
    expect(parts).toMatchObject([{ breakMinutes, breakAuto }]);
  });

  it('caps the automatic break at the entry duration', () => {
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-10T09:02', { autoBreak: true });
    expect(parts).toMatchObject([{ breakMinutes: 2, breakAuto: true }]);
  });

  it.each([
    ['caps the automatic break at the longest part', '23:40', '00:15', [20, 0]],
    ['puts the break on the longest part', '23:00', '03:00', [0, 30]],
    ['puts the break on the first part on a tie', '23:00', '01:00', [30, 0]],
  ])('%s', (_name, start, end, expectedBreaks) => {
    const { parts } = stopRun(`2026-03-10T${start}`, `2026-03-11T${end}`, { autoBreak: true });
    expect(parts.map((part) => part.breakMinutes)).toEqual(expectedBreaks);
  });

  it('rejects a typed break that exceeds the longest part', () => {
    expect(stopRun('2026-03-10T23:40', '2026-03-11T00:15', { breakText: '21' })).toEqual({
      parts: [],
      errors: { breakText: 'breakTooLong' },
    });
  });

  it.each(['-5', '1,5', '1e1', 'abc'])('rejects the break text %s', (breakText) => {
    const { errors } = stopRun('2026-03-10T09:00', '2026-03-10T17:00', { breakText });
    expect(errors).toEqual({ breakText: 'breakNotANumber' });
  });
});

describe('pauses', () => {
  const pauses = [buildPause('2026-03-10T12:00', '2026-03-10T12:42')];

  it('prefills an explicit break', () => {
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-10T17:00', { pauses, autoBreak: true });
    expect(parts).toMatchObject([{ breakMinutes: 42, breakAuto: false }]);
  });

  it('lets a typed break replace the pauses', () => {
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-10T17:00', { pauses, breakText: '15' });
    expect(parts).toMatchObject([{ breakMinutes: 15 }]);
  });

  it('counts each pause on its own day', () => {
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-11T02:00', {
      pauses: [...pauses, buildPause('2026-03-11T01:00', '2026-03-11T01:10')],
    });
    expect(parts.map((part) => part.breakMinutes)).toEqual([42, 10]);
  });

  it('ends one entry and starts the next at a pause that spans midnight', () => {
    const { parts } = stopRun('2026-03-09T09:00', '2026-03-10T12:00', {
      pauses: [buildPause('2026-03-09T17:00', '2026-03-10T09:00')],
      autoBreak: true,
    });
    expect(formatParts(parts)).toEqual([
      '2026-03-09 09:00–17:00 break 0',
      '2026-03-10 09:00–12:00 break 0',
    ]);
  });

  it('creates no entry for a day that is paused throughout', () => {
    const { parts } = stopRun('2026-03-13T09:00', '2026-03-16T12:00', {
      pauses: [buildPause('2026-03-13T17:00', '2026-03-16T09:00')],
    });
    expect(parts.map((part) => part.date)).toEqual(['2026-03-13', '2026-03-16']);
  });

  it('ends a paused run at the start of the pause', () => {
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-11T08:00', {
      pauses: [buildPause('2026-03-10T16:00')],
    });
    expect(formatParts(parts)).toEqual(['2026-03-10 09:00–16:00 break 0']);
  });

  it('counts only the part of a pause within the corrected times', () => {
    const end = { date: '2026-03-10', time: '12:10' };
    const { parts } = stopRun('2026-03-10T09:00', '2026-03-10T17:00', { pauses, end });
    expect(parts).toMatchObject([{ breakMinutes: 10 }]);
  });

  it('rejects corrected times that lie within an overnight pause', () => {
    const { errors } = stopRun('2026-03-09T09:00', '2026-03-10T12:00', {
      pauses: [buildPause('2026-03-09T17:00', '2026-03-10T09:00')],
      start: { date: '2026-03-09', time: '20:00' },
      end: { date: '2026-03-10', time: '02:00' },
    });
    expect(errors).toEqual({ end: 'onlyPause' });
  });
});

describe('daylight saving time', () => {
  it.each([
    ['2026-03-29', 120],
    ['2026-10-25', 240],
  ])('counts 01:00–04:00 on %s as %i minutes', (date, expectedMinutes) => {
    expect(stopRun(`${date}T01:00`, `${date}T04:00`).parts.map(getWorkedMinutes)).toEqual([
      expectedMinutes,
    ]);
  });

  it('keeps a run that ends at an earlier clock time in the repeated hour', () => {
    const { parts } = stopRun('2026-10-25T02:45+02:00', '2026-10-25T02:15+01:00');
    expect(parts.map(getWorkedMinutes)).toEqual([30]);
  });

  it('rejects a corrected time that does not exist', () => {
    const start = { date: '2026-03-29', time: '02:30' };
    expect(stopRun('2026-03-29T01:00', '2026-03-29T05:00', { start }).errors).toEqual({
      start: 'timeDoesNotExist',
    });
  });
});

describe('implausible runs', () => {
  it.each([
    ['21:00:00', false],
    ['21:00:01', true],
  ])('reports a timer from 09:00 at %s as forgotten: %s', (time, expected) => {
    expect(
      isProbablyForgotten(buildTimer('2026-03-10T09:00'), new Date(`2026-03-10T${time}`)),
    ).toBe(expected);
  });

  it('requires typed times if the clock is before startedAt', () => {
    expect(stopRun('2026-03-10T09:00', '2026-03-10T08:00')).toEqual({
      parts: [],
      errors: { end: 'endNotAfterStart' },
    });
  });
});
