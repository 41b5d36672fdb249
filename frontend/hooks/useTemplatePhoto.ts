import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PhotoSource } from '@/services/photoPicker';

import { useCancellableTask } from './useCancellableTask';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useSession';
import { useSettings } from './useSettings';

/** Photo, consent, upload, review. Nothing is stored before the review is saved. */
export function useTemplatePhoto(customerId: string) {
  const navigation = useNavigation();
  const { photoPicker, templateExtractor, modelProviderName, getNow } = useServices();
  const { settings, saveSettings } = useSettings();
  const { t, language } = useLocalizer();
  const confirm = useConfirm();
  const upload = useCancellableTask();
  const [openDialog, setOpenDialog] = useState<'source' | 'cameraDenied'>();
  const [hasFailed, setHasFailed] = useState(false);

  async function obtainConsent(): Promise<boolean> {
    if (settings.aiConsentAt) return true;
    const isAccepted = await confirm({
      title: t('template.consent.title'),
      message: t('template.consent.message', { provider: modelProviderName }),
      confirmLabel: t('template.consent.accept'),
      cancelLabel: t('template.consent.decline'),
    });
    return isAccepted && saveSettings({ aiConsentAt: getNow().toISOString() });
  }

  async function extractAndReview(source: PhotoSource) {
    const photo = await photoPicker.pickPhoto(source);
    if (photo.status === 'cameraDenied') setOpenDialog('cameraDenied');
    if (photo.status !== 'picked' || !(await obtainConsent())) return;

    const extracted = await upload.runTask(async (signal) => {
      const imageBase64 = await photoPicker.encodePhoto(photo.uri);
      return templateExtractor.extractTemplate({ imageBase64, language }, { signal });
    });
    if (extracted) navigation.navigate('TemplateReview', { customerId, extracted });
  }

  function selectSource(source: PhotoSource) {
    setOpenDialog(undefined);
    setHasFailed(false);
    extractAndReview(source).catch(() => setHasFailed(true));
  }

  function openPermissionSettings() {
    setOpenDialog(undefined);
    void photoPicker.openPermissionSettings();
  }

  return {
    openDialog,
    hasFailed,
    isUploading: upload.isRunning,
    cancelUpload: upload.cancelTask,
    askForSource: () => setOpenDialog('source'),
    closeDialog: () => setOpenDialog(undefined),
    selectSource,
    openPermissionSettings,
  };
}
