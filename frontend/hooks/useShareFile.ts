import { showErrorToast } from './errorToast';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useSession';

/** Returns a function that writes a file and requests the share sheet. It reports success. */
export function useShareFile() {
  const { fileStore, shareSheet } = useServices();
  const { t } = useLocalizer();

  return async function shareFile(
    fileName: string,
    createContent: () => Promise<string | Uint8Array>,
  ): Promise<boolean> {
    try {
      const uri = await fileStore.cache.writeFile(fileName, await createContent());
      // The promise settles only when the sheet closes, so nothing waits for it.
      shareSheet.shareFile({ uri, fileName }).catch(() => showErrorToast(t('common.shareFailed')));
      return true;
    } catch {
      showErrorToast(t('common.exportFailed'));
      return false;
    }
  };
}
