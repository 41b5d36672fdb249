import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Text } from '../Text';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** The buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. Its content renders in a portal, outside the navigator. */
export function Dialog(props: DialogProps) {
  return (
    <Portal>
      <DialogBody {...props} />
    </Portal>
  );
}

/** For a dialog with a text field: its state must live inside the portal, or the cursor jumps. */
export function DialogBody({ title, message, onDismiss, actions, children }: DialogProps) {
  const styles = useStyles();
  const { t } = useLocalizer();
  const keyboardHeight = useKeyboardHeight();
  // Paper fades a modal in only if it turns visible after it has mounted.
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => setIsVisible(true), []);

  return (
    <Modal
      visible={isVisible}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.closeDialog')}
      style={[styles.wrapper, { paddingBottom: spacing.lg + keyboardHeight }]}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message && <Text color="onSurfaceVariant">{message}</Text>}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </Modal>
  );
}

const PADDING = 20;

const useStyles = createStyleHook((palette) => ({
  wrapper: { padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: 24,
    backgroundColor: palette.surface,
  },
  scroller: { flexGrow: 0 },
  content: { padding: PADDING, paddingBottom: spacing.xs, gap: spacing.md },
  actions: { padding: PADDING, paddingTop: spacing.lg, gap: spacing.sm },
}));
