import { useMemo, useState } from 'react';

import type { Assignment } from '@/domain/customers';
import { findCurrentAssignment, listRecentAssignments } from '@/domain/recentUse';
import { findOpenPause, pauseTimer, resumeTimer, selectProject, startTimer } from '@/domain/timer';
import type { RunningTimer } from '@/models/runningTimer';
import type { DataUpdate } from '@/store/appStore';

import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';

const RECENT_PROJECT_COUNT = 3;

export interface StopRequest {
  timer: RunningTimer;
  /** The run ends when Stop is tapped, not when Save is. */
  stoppedAt: Date;
  /** The project to start once the run is saved or discarded. */
  nextProjectId?: string;
}

export function useTimer() {
  const data = useAppData();
  const { getNow, haptics } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const confirm = useConfirm();
  const [stopRequest, setStopRequest] = useState<StopRequest>();

  const timer = data.runningTimer;
  const assignment = useMemo(() => findCurrentAssignment(data), [data]);
  const recentAssignments = useMemo(
    () =>
      listRecentAssignments(data, RECENT_PROJECT_COUNT + 1)
        .filter(({ project }) => project.id !== assignment?.project.id)
        .slice(0, RECENT_PROJECT_COUNT),
    [data, assignment],
  );

  async function commitWithImpact(update: DataUpdate) {
    if (await commit(update)) haptics.playImpact();
  }

  async function startRun({ project }: Assignment) {
    const now = getNow();
    if (!timer) return commitWithImpact((current) => startTimer(current, project.id, now));

    const isConfirmed = await confirm({
      title: t('track.alreadyRunning.title'),
      message: t('track.alreadyRunning.message', {
        current: assignment?.project.name,
        next: project.name,
      }),
      confirmLabel: t('track.alreadyRunning.confirm'),
    });
    if (isConfirmed) setStopRequest({ timer, stoppedAt: now, nextProjectId: project.id });
  }

  function stopRun() {
    if (!timer) return;
    haptics.playImpact();
    setStopRequest({ timer, stoppedAt: getNow() });
  }

  function togglePause() {
    const now = getNow();
    const update = timer && findOpenPause(timer) ? resumeTimer : pauseTimer;
    return commitWithImpact((current) => update(current, now));
  }

  return {
    timer,
    assignment,
    recentAssignments,
    hasCustomers: data.customers.length > 0,
    stopRequest,
    startRun,
    stopRun,
    togglePause,
    selectProject: (projectId: string) => commit((current) => selectProject(current, projectId)),
    closeStopSheet: () => setStopRequest(undefined),
  };
}

export type TimerControls = ReturnType<typeof useTimer>;
