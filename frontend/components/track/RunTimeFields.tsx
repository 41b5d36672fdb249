import type { TimeInput } from '@/domain/localTime';
import { createEndInput } from '@/domain/runInput';
import { useLocalizer } from '@/hooks/useLocalizer';

import { DateTimeField } from '../forms/DateTimeField';
import { FieldPair } from '../forms/FieldPair';
import type { FieldProps } from '../forms/OutlinedField';

type TimeInputField = Omit<FieldProps<TimeInput>, 'label'>;

interface RunTimeFieldsProps {
  start: TimeInputField;
  end: TimeInputField;
  areDatesShown: boolean;
}

/** An edit drops that time's recorded UTC offset, so it is resolved anew. */
export function RunTimeFields({ start, end, areDatesShown }: RunTimeFieldsProps) {
  const { t } = useLocalizer();
  return (
    <>
      {areDatesShown && (
        <FieldPair>
          <DateTimeField
            mode="date"
            isYearHidden
            label={t('track.stopSheet.startDate')}
            value={start.value.date}
            onChange={(date) => start.onChange({ date, time: start.value.time })}
          />
          <DateTimeField
            mode="date"
            isYearHidden
            label={t('track.stopSheet.endDate')}
            value={end.value.date}
            onChange={(date) =>
              end.onChange(createEndInput(start.value.date, date, end.value.time))
            }
          />
        </FieldPair>
      )}
      <FieldPair>
        <DateTimeField
          mode="time"
          label={t('entries.fields.start')}
          value={start.value.time}
          error={start.error}
          onChange={(time) => start.onChange({ date: start.value.date, time })}
        />
        <DateTimeField
          mode="time"
          label={t('entries.fields.end')}
          value={end.value.time}
          error={end.error}
          onChange={(time) => end.onChange(createEndInput(start.value.date, end.value.date, time))}
        />
      </FieldPair>
    </>
  );
}
