import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { fontFamilies } from '@/theme/fonts';
import { radius, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
  label,
  isDark,
}: DateTimePickerProps) {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2099-12-31' : undefined}
      required
      autoFocus
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: radius.button,
        background: palette.surfaceVariant,
        color: palette.onSurface,
        colorScheme: isDark ? 'dark' : 'light',
        font: `22px ${fontFamilies.semiBold}`,
      }}
    />
  );
}
