import { END_OF_DAY } from '@/domain/localTime';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useSession';
import { useIsDark, usePalette } from '@/theme/useTheme';

import { PickerDialog } from '../modals/PickerDialog';
import type { FieldProps } from './OutlinedField';
import { PickerField } from './PickerField';

export function DateTimeField(props: FieldProps<string> & { mode: 'date' | 'time' }) {
  const { mode, label, value, onChange, error } = props;
  const { DateTimePicker } = useServices();
  const { language, formatDate, formatWeekday } = useLocalizer();
  const appearance = { isDark: useIsDark(), accentColor: usePalette().primary };
  return (
    <PickerField
      label={label}
      text={mode === 'date' ? `${formatWeekday(value)}, ${formatDate(value)}` : value}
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
