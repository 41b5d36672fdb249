import { useState, type ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

export interface PickerDialogProps<Value> {
  title: string;
  value: Value;
  onSelect: (value: Value) => unknown;
  onDismiss: () => void;
}

/** Holds a wheel's draft value until the user taps Done. */
export function PickerDialog<Value>(
  props: PickerDialogProps<Value> & {
    renderPicker: (draft: Value, setDraft: (value: Value) => void) => ReactNode;
  },
) {
  const { title, value, onSelect, onDismiss, renderPicker } = props;
  const { t } = useLocalizer();
  const [draft, setDraft] = useState(value);

  function confirmDraft() {
    onDismiss();
    if (draft !== value) onSelect(draft);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <DialogButtons
          confirmLabel={t('common.done')}
          onConfirm={confirmDraft}
          onCancel={onDismiss}
        />
      }
    >
      {renderPicker(draft, setDraft)}
    </Dialog>
  );
}
