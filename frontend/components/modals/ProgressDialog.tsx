import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  message: string;
  onCancel: () => void;
}

export function ProgressDialog({ title, message, onCancel }: ProgressDialogProps) {
  const { t } = useLocalizer();
  return (
    <Dialog
      title={title}
      message={message}
      // A stray tap beside the dialog must not cancel the work.
      onDismiss={() => undefined}
      actions={
        <Button isCompact variant="outlined" label={t('common.cancel')} onPress={onCancel} />
      }
    >
      <View style={styles.indicator}>
        <ActivityIndicator size="large" aria-label={title} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ indicator: { paddingVertical: spacing.sm } });
