import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';

/**
 * Asks before the screen is left with unsaved changes, by button or by swipe.
 * Returns the function that leaves without asking, for use after a save.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useLocalizer();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isAllowed =
      isLeavingRef.current ||
      (await confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsaved.keepEditing'),
        isDestructive: true,
      }));
    if (isAllowed) navigation.dispatch(data.action);
  });

  return () => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
