import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

const FADE_OUT = FadeOut.duration(150);

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useLocalizer();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.closeDialog')}
      accessibilityHint=""
    />
  );
}

/** Open while it is mounted. Its content renders in a portal, above the tab bar. */
export function BottomSheet({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.sm;
  const { height } = useWindowDimensions();
  return (
    <Portal>
      <Animated.View
        exiting={FADE_OUT}
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <GorhomBottomSheet
          accessible={false}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={topInset}
          maxDynamicContentSize={height - topInset}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            {children}
          </BottomSheetScrollView>
        </GorhomBottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyleHook((palette) => ({
  background: { backgroundColor: palette.surface, borderRadius: 24 },
  handle: { width: 36, backgroundColor: palette.outline },
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, gap: spacing.md },
}));
