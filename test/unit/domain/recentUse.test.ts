import { updateProject } from '@/domain/customers';
import {
  findCurrentAssignment,
  listRecentAssignments,
  listRecentDescriptions,
} from '@/domain/recentUse';
import { selectProject } from '@/domain/timer';
import { EMPTY_APP_DATA } from '@/models/appData';
import {
  buildEntry,
  buildOtherCustomerEntry,
  buildTimer,
  buildTwoCustomerData,
  OTHER_PROJECT_ID,
  PROJECT_ID,
} from '@test/support/builders';

const data = buildTwoCustomerData({ timeEntries: [buildEntry()] });

function buildDailyEntries(descriptions: string[]) {
  return descriptions.map((description, index) =>
    buildEntry({ date: `2026-03-1${index}`, description }),
  );
}

describe('recent descriptions', () => {
  it('are distinct and newest first', () => {
    expect(listRecentDescriptions(buildDailyEntries(['A', 'B', 'A', 'C']), PROJECT_ID)).toEqual([
      'C',
      'A',
      'B',
    ]);
  });

  it('are at most five', () => {
    expect(listRecentDescriptions(buildDailyEntries([...'ABCDEFG']), PROJECT_ID)).toEqual([
      ...'GFEDC',
    ]);
  });

  it('exclude other projects', () => {
    expect(
      listRecentDescriptions([buildOtherCustomerEntry({ description: 'A' })], PROJECT_ID),
    ).toEqual([]);
  });
});

it('lists used projects before unused ones', () => {
  expect(listRecentAssignments(data, 3).map(({ project }) => project.id)).toEqual([
    PROJECT_ID,
    OTHER_PROJECT_ID,
  ]);
});

describe('the current project', () => {
  const selectedData = selectProject(data, OTHER_PROJECT_ID);

  it('is the selected one', () => {
    expect(findCurrentAssignment(selectedData)?.project.id).toBe(OTHER_PROJECT_ID);
  });

  it("is the running timer's", () => {
    const runningTimer = buildTimer('2026-03-10T09:00');
    expect(findCurrentAssignment({ ...selectedData, runningTimer })?.project.id).toBe(PROJECT_ID);
  });

  it('is the last used one once the selected one is archived', () => {
    expect(
      findCurrentAssignment(updateProject(selectedData, OTHER_PROJECT_ID, { archived: true }))
        ?.project.id,
    ).toBe(PROJECT_ID);
  });

  it('is absent without customers', () => {
    expect(findCurrentAssignment(EMPTY_APP_DATA)).toBeUndefined();
  });
});
