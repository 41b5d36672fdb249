import { useLocalizer } from '@/hooks/useLocalizer';
import { useSheetStatus } from '@/hooks/useSheetStatus';
import type { MonthSheet, SheetStatus } from '@/models/monthSheet';

import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { StatusStepper } from './StatusStepper';

const MARKS = ['signed', 'submitted'] as const;

/** After `recorded` comes the export, whose buttons are in the footer. */
const NEXT_MARK: Partial<Record<SheetStatus, (typeof MARKS)[number]>> = {
  exported: 'signed',
  signed: 'submitted',
};

/** The stepper with the next step. */
export function StatusCard({ sheet }: { sheet: MonthSheet }) {
  const { t } = useLocalizer();
  const { markStatus } = useSheetStatus(sheet);
  const nextMark = NEXT_MARK[sheet.status];
  return (
    <Card>
      <StatusStepper status={sheet.status} />
      {nextMark ? (
        <Button
          isCompact
          variant="tonal"
          label={t(`timesheets.mark.${nextMark}`)}
          onPress={() => markStatus(nextMark)}
        />
      ) : (
        <Text variant="secondary" align="center">
          {t(
            sheet.status === 'recorded'
              ? 'timesheets.hints.recorded'
              : 'timesheets.hints.submitted',
          )}
        </Text>
      )}
    </Card>
  );
}

/** The moves other than the next step. */
export function OtherStatusButtons({ sheet }: { sheet: MonthSheet }) {
  const { t } = useLocalizer();
  const { markStatus, resetStatus } = useSheetStatus(sheet);
  return (
    <>
      {MARKS.filter((mark) => mark !== NEXT_MARK[sheet.status]).map((mark) => (
        <Button
          key={mark}
          isCompact
          variant="outlined"
          label={t(`timesheets.mark.${mark}`)}
          isDisabled={mark === sheet.status}
          onPress={() => markStatus(mark)}
        />
      ))}
      <Button
        isCompact
        variant="destructive"
        label={t('timesheets.reset.button')}
        isDisabled={sheet.status === 'recorded'}
        onPress={resetStatus}
      />
    </>
  );
}
