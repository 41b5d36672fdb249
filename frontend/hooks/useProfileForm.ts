import { MAX_NAME_LENGTH } from '@/models/fields';
import { MAX_TAX_ID_LENGTH } from '@/models/settings';

import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useSettings } from './useSettings';
import { checkLength } from './validation';

export function useProfileForm() {
  const { settings, saveSettings } = useSettings();
  const { t } = useLocalizer();
  return useFormScreen({
    initialValues: { freelancerName: settings.freelancerName, taxId: settings.taxId ?? '' },
    validate: ({ freelancerName, taxId }) => ({
      freelancerName: checkLength(freelancerName, MAX_NAME_LENGTH, t),
      taxId: checkLength(taxId, MAX_TAX_ID_LENGTH, t),
    }),
    save: ({ freelancerName, taxId }) =>
      saveSettings(
        { freelancerName, taxId: taxId.trim() || undefined },
        t('settings.profile.saved'),
      ),
  }).form;
}
