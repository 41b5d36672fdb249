import { TextInput } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '@/theme/tokens';
import { createStyleHook, useIsDark, usePalette } from '@/theme/useTheme';

import { HEADER_FONT_SCALE } from '../layouts/Header';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <TextInput
      role="searchbox"
      aria-label={t('entries.search.label')}
      placeholder={t('entries.search.placeholder')}
      placeholderTextColor={usePalette().onSurfaceVariant}
      keyboardAppearance={useIsDark() ? 'dark' : 'light'}
      value={value}
      onChangeText={onChange}
      autoFocus
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      maxFontSizeMultiplier={HEADER_FONT_SCALE}
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: palette.surface,
    color: palette.onSurface,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
