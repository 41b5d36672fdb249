import { useLocalizer } from '@/hooks/useLocalizer';
import { WORK_MODES, type WorkMode } from '@/models/fields';

import type { IconName } from '../Icon';
import { SegmentedField } from './SegmentedField';

export const MODE_ICONS: Record<WorkMode, IconName> = {
  remote: 'home-outline',
  onsite: 'office-building-outline',
};

export function useModeOptions() {
  const { t } = useLocalizer();
  return WORK_MODES.map((mode) => ({
    value: mode,
    label: t(`common.modes.${mode}`),
    icon: MODE_ICONS[mode],
  }));
}

export function ModeField({
  value,
  onChange,
}: {
  value: WorkMode;
  onChange: (mode: WorkMode) => void;
}) {
  return <SegmentedField value={value} onChange={onChange} options={useModeOptions()} />;
}
