import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { radius, typography } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

import { Icon } from './Icon';

/** Keeps a toast above the tab bar, the add button and a form's footer. */
const FOOTER_CLEARANCE = 136;

export function AppToaster() {
  const palette = usePalette();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  return (
    <Toaster
      position="bottom-center"
      offset={bottomInset + FOOTER_CLEARANCE}
      duration={2500}
      visibleToasts={1}
      icons={{
        success: <Icon name="check-circle" size={20} color="inverseOnSurface" />,
        error: <Icon name="alert-circle" size={20} color="inverseOnSurface" />,
      }}
      toastOptions={{
        style: { backgroundColor: palette.inverseSurface, borderRadius: radius.button },
        titleStyle: {
          ...typography.secondaryStrong,
          color: palette.inverseOnSurface,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
