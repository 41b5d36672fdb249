import { useLocalizer } from '@/hooks/useLocalizer';

import { Button, ButtonRow } from '../Button';

interface DialogButtonsProps {
  confirmLabel: string;
  onConfirm: () => unknown;
  /** Defaults to Cancel. Null leaves the button out. */
  cancelLabel?: string | null;
  onCancel: () => void;
  isDestructive?: boolean;
}

export function DialogButtons(props: DialogButtonsProps) {
  const { t } = useLocalizer();
  const { confirmLabel, onConfirm, cancelLabel = t('common.cancel'), onCancel } = props;
  const variant = props.isDestructive ? 'destructiveFilled' : 'filled';
  return (
    <ButtonRow>
      {cancelLabel && (
        <Button isCompact variant="outlined" label={cancelLabel} onPress={onCancel} />
      )}
      <Button isCompact variant={variant} label={confirmLabel} onPress={onConfirm} />
    </ButtonRow>
  );
}
