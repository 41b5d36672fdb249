import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState, type RefObject } from 'react';
import { View } from 'react-native';

import { formatAssignment } from '@/domain/customers';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStopForm } from '@/hooks/useStopForm';
import type { StopRequest } from '@/hooks/useTimer';

import { Button, ButtonRow } from '../Button';
import { ColorDot } from '../ColorDot';
import { BreakField } from '../forms/BreakField';
import { DescriptionField } from '../forms/DescriptionField';
import { ModeField } from '../forms/ModeField';
import { WorkedTimeLine } from '../forms/WorkedTimeLine';
import { BottomSheet } from '../modals/BottomSheet';
import { Notice } from '../Notice';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { RunTimeFields } from './RunTimeFields';

export interface DescriptionDraft {
  /** Identifies the run that the text was typed for. */
  startedAt: string;
  text: string;
}

interface StopFormProps {
  request: StopRequest;
  draftRef: RefObject<DescriptionDraft | undefined>;
  onClose: () => void;
}

export function StopForm({ request, draftRef, onClose }: StopFormProps) {
  const { t } = useLocalizer();
  const { startedAt } = request.timer;
  const [initialDescription] = useState(() =>
    draftRef.current?.startedAt === startedAt ? draftRef.current.text : '',
  );
  const run = useStopForm(request, initialDescription, onClose);
  const { form, assignment, parts } = run;

  const { description } = form.values;
  useEffect(() => {
    draftRef.current = { startedAt, text: description };
  }, [draftRef, startedAt, description]);

  return (
    <BottomSheet
      onClose={onClose}
      footer={
        <>
          <WorkedTimeLine parts={parts} />
          <ButtonRow>
            <Button variant="destructive" label={t('common.discard')} onPress={run.discardRun} />
            <Button label={t('common.save')} onPress={form.submit} isBusy={form.isSubmitting} />
          </ButtonRow>
        </>
      }
    >
      <View>
        <Text variant="heading" role="heading">
          {t('track.stopSheet.title')}
        </Text>
        <Row>
          <ColorDot color={assignment.project.color} />
          <Fill>
            <Text variant="secondary" numberOfLines={2}>
              {formatAssignment(assignment)}
            </Text>
          </Fill>
        </Row>
      </View>
      {run.isForgotten && <Notice tone="warning" message={t('track.stopSheet.forgotten')} />}
      {run.isClockWrong && <Notice tone="warning" message={t('track.stopSheet.clockWrong')} />}
      <RunTimeFields
        start={form.bindField('start')}
        end={form.bindField('end')}
        areDatesShown={run.areDatesShown}
      />
      {parts.length > 1 && (
        <Notice
          icon="call-split"
          message={t('track.stopSheet.split', { entryCount: parts.length })}
        />
      )}
      <DescriptionField
        {...form.bindField('description')}
        projectId={assignment.project.id}
        Input={BottomSheetTextInput}
      />
      <BreakField
        {...form.bindField('breakText')}
        value={run.breakText}
        isAutomatic={run.isAutoBreakOn}
        Input={BottomSheetTextInput}
      />
      <ModeField {...form.bindField('mode')} />
    </BottomSheet>
  );
}
