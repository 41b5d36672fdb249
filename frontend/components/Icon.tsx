import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Icons are decoration. The control or text beside them carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'primary' }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
});
