import type { SheetStatus } from '@/models/monthSheet';
import type { Palette } from '@/theme/palette';

import type { IconName } from '../Icon';

interface StatusAppearance {
  icon: IconName;
  text: keyof Palette;
  fill: keyof Palette;
}

export const STATUS_APPEARANCE: Record<SheetStatus, StatusAppearance> = {
  recorded: { icon: 'clock-outline', text: 'onSurfaceVariant', fill: 'surfaceVariant' },
  exported: { icon: 'export-variant', text: 'warning', fill: 'warningContainer' },
  signed: { icon: 'draw-pen', text: 'signed', fill: 'signedContainer' },
  submitted: { icon: 'check-circle', text: 'success', fill: 'successContainer' },
};
