import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** A screen whose content does its own scrolling. */
export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScrollContent({
  bottomInset,
  children,
}: {
  bottomInset: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const paddingBottom = Math.max(spacing.md, isKeyboardOpen ? 0 : bottom);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

/** A screen with scrolling content. The footer stays visible, also above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScreenProps & { footer?: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen header={header}>
      <ScrollContent bottomInset={footer ? 0 : bottom}>{children}</ScrollContent>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { padding: spacing.lg, gap: spacing.md },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
}));
