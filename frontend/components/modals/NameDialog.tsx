import { Portal } from 'react-native-paper';

import { useAppForm } from '@/hooks/useAppForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { checkRequired } from '@/hooks/validation';
import { MAX_NAME_LENGTH } from '@/models/fields';

import { TextField } from '../forms/TextField';
import { DialogBody } from './Dialog';
import { DialogButtons } from './DialogButtons';

interface NameDialogProps {
  onSaved: () => void;
  onDismiss: () => void;
}

function NameForm({ onSaved, onDismiss }: NameDialogProps) {
  const { t } = useLocalizer();
  const { saveSettings } = useSettings();
  const form = useAppForm({
    initialValues: { freelancerName: '' },
    validate: ({ freelancerName }) => ({
      freelancerName: checkRequired(freelancerName, MAX_NAME_LENGTH, t),
    }),
    onSubmit: async (values) => {
      if (await saveSettings(values)) onSaved();
    },
  });
  return (
    <DialogBody
      title={t('timesheets.nameMissing.title')}
      message={t('timesheets.nameMissing.message')}
      onDismiss={onDismiss}
      actions={
        <DialogButtons
          confirmLabel={t('common.continue')}
          onConfirm={form.submit}
          onCancel={onDismiss}
        />
      }
    >
      <TextField
        {...form.bindField('freelancerName')}
        label={t('settings.profile.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </DialogBody>
  );
}

export function NameDialog(props: NameDialogProps) {
  return (
    <Portal>
      <NameForm {...props} />
    </Portal>
  );
}
