import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { typography, radius } from '@/theme/tokens';
import { useIsDark, usePalette } from '@/theme/useTheme';

import { Icon } from './Icon';

/** Keeps a toast below the header's back button and menu. */
const HEADER_CLEARANCE = 60;

export function AppToaster() {
  const palette = usePalette();
  return (
    <Toaster
      position="top-center"
      offset={useSafeAreaInsets().top + HEADER_CLEARANCE}
      duration={2500}
      visibleToasts={1}
      theme={useIsDark() ? 'dark' : 'light'}
      icons={{
        success: <Icon name="check-circle" size={20} color="success" />,
        error: <Icon name="alert-circle" size={20} color="error" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: palette.surface,
          borderColor: palette.outlineVariant,
          borderWidth: 1,
          borderRadius: radius.button,
        },
        titleStyle: {
          ...typography.secondaryStrong,
          color: palette.onSurface,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
