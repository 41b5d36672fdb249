import { updateSettings } from '@/domain/settings';
import { isSignatureDrawn } from '@/domain/signaturePath';
import { signSheet, type Signer } from '@/domain/signing';
import type { Timesheet } from '@/domain/timesheet';
import type { AppData } from '@/models/appData';
import { MAX_NAME_LENGTH } from '@/models/fields';

import { useCommit } from './useCommit';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';
import { useSheetStatus } from './useSheetStatus';
import { checkRequired } from './validation';

export function useSignatureForm(timesheet: Timesheet, signer: Signer) {
  const { savedSignaturePath } = useAppData().settings;
  const { getNow } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const { confirmMove } = useSheetStatus(timesheet.sheet);
  const isFreelancer = signer === 'freelancer';

  const initialValues = {
    path: isFreelancer ? (savedSignaturePath ?? '') : '',
    signerName: isFreelancer ? timesheet.freelancerName : '',
    isKept: savedSignaturePath !== undefined,
  };

  function applyValues(data: AppData, { path, signerName, isKept }: typeof initialValues) {
    const signedData = signSheet(data, timesheet, { signer, path, signerName }, getNow());
    if (!isFreelancer) return signedData;
    return updateSettings(signedData, { savedSignaturePath: isKept ? path : undefined });
  }

  return useFormScreen({
    initialValues,
    validate: ({ path, signerName }) => ({
      path: isSignatureDrawn(path) ? undefined : t('signing.errors.empty'),
      signerName: checkRequired(signerName, MAX_NAME_LENGTH, t),
    }),
    save: async (values) =>
      (isFreelancer || (await confirmMove('signed'))) &&
      commit((data) => applyValues(data, values), t('signing.saved')),
  }).form;
}
