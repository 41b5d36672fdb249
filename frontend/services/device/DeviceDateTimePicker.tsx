import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Both locales use the 24-hour clock, as the sheets do. */
const LOCALES = { de: 'de-DE', en: 'en-GB' };
const MIN_CALENDAR_WINDOW_WIDTH = 375;

/** Runs the picker in UTC, so that neither the time zone nor daylight saving shifts a value. */
export function DeviceDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, onChange, label, language, isDark, accentColor } = props;
  const isCalendarFitting = useWindowDimensions().width >= MIN_CALENDAR_WINDOW_WIDTH;
  const isDate = mode === 'date';
  return (
    <NativeDateTimePicker
      mode={mode}
      display={isDate && isCalendarFitting ? 'inline' : 'spinner'}
      timeZoneName="UTC"
      value={new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      minimumDate={isDate ? new Date('2000-01-01T00:00:00Z') : undefined}
      maximumDate={isDate ? new Date('2099-12-31T23:59:00Z') : undefined}
      onValueChange={(_event, instant) => {
        const timestamp = instant.toISOString();
        onChange(isDate ? timestamp.slice(0, 10) : timestamp.slice(11, 16));
      }}
      accessibilityLabel={label}
      locale={LOCALES[language]}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
