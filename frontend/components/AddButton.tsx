import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 88;

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const palette = usePalette();
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      onPress={() => onPress()}
      color={palette.onPrimary}
      style={[styles.button, { backgroundColor: palette.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
