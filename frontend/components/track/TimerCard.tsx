import { View } from 'react-native';

import { isProbablyForgotten } from '@/domain/runInput';
import { findOpenPause } from '@/domain/timer';
import { useClockValue } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TimerControls } from '@/hooks/useTimer';

import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { ElapsedTime } from './ElapsedTime';
import { ProjectSelector } from './ProjectSelector';
import { TimerStatus } from './TimerStatus';

export function TimerCard({ controls }: { controls: TimerControls }) {
  const { timer, assignment } = controls;
  const { t } = useLocalizer();
  const isForgotten = useClockValue((now) => timer !== null && isProbablyForgotten(timer, now));
  const isPaused = timer !== null && findOpenPause(timer) !== undefined;
  return (
    <Card>
      {assignment && <ProjectSelector assignment={assignment} onSelect={controls.selectProject} />}
      <View>
        <ElapsedTime timer={timer} />
        {timer && <TimerStatus timer={timer} />}
      </View>
      {isForgotten && (
        <Notice tone="warning" message={t('track.forgotten')} onPress={controls.stopRun} />
      )}
      {timer ? (
        <ButtonRow>
          <Button
            variant="tonal"
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'track.resume' : 'track.pause')}
            onPress={controls.togglePause}
          />
          <Button icon="stop" label={t('track.stop')} onPress={controls.stopRun} />
        </ButtonRow>
      ) : (
        <Button
          icon="play"
          label={t('track.start')}
          isDisabled={!assignment}
          onPress={() => assignment && controls.startRun(assignment)}
        />
      )}
    </Card>
  );
}
