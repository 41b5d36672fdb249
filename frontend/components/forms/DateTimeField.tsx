import { END_OF_DAY } from '@/domain/localTime';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useSession';
import { useIsDark, usePalette } from '@/theme/useTheme';

import { PickerDialog } from '../modals/PickerDialog';
import type { FieldProps } from './OutlinedField';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
  /** For a date in a field of half the width. */
  isYearHidden?: boolean;
}

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, label, value, onChange, error } = props;
  const { DateTimePicker } = useServices();
  const { language, formatDate, formatDayAndMonth, formatWeekday } = useLocalizer();
  const formatDay = props.isYearHidden ? formatDayAndMonth : formatDate;
  const appearance = { isDark: useIsDark(), accentColor: usePalette().primary };
  return (
    <PickerField
      label={label}
      text={mode === 'date' ? `${formatWeekday(value)}, ${formatDay(value)}` : value}
      error={error}
      renderDialog={(closeDialog) => (
        <PickerDialog
          title={label}
          // The wheel has no 24:00.
          value={value === END_OF_DAY ? '00:00' : value}
          onSelect={onChange}
          onDismiss={closeDialog}
          renderPicker={(draft, setDraft) => (
            <DateTimePicker
              mode={mode}
              label={label}
              language={language}
              value={draft}
              onChange={setDraft}
              {...appearance}
            />
          )}
        />
      )}
    />
  );
}
