import { updateSettings } from '@/domain/settings';
import type { Settings } from '@/models/settings';

import { useCommit } from './useCommit';
import { useAppData } from './useSession';

export function useSettings() {
  const commit = useCommit();
  return {
    settings: useAppData().settings,
    saveSettings: (changes: Partial<Settings>, successMessage?: string) =>
      commit((data) => updateSettings(data, changes), successMessage),
  };
}
