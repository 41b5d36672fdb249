import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Footer } from '../layouts/Screen';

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

/** The library takes the footer as a component, which would remount if it were created per render. */
const FooterContent = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  return (
    <BottomSheetFooter {...props}>
      <Footer>{useContext(FooterContent)}</Footer>
    </BottomSheetFooter>
  );
}

interface BottomSheetProps {
  onClose: () => void;
  /** Stays visible while the content scrolls, also above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. It covers its parent, so it belongs in a portal. */
export function BottomSheet({ onClose, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const { height } = useWindowDimensions();
  return (
    <Animated.View
      exiting={FADE_OUT}
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <FooterContent value={footer}>
        <GorhomBottomSheet
          accessible={false}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={topInset}
          maxDynamicContentSize={height - topInset}
          backdropComponent={Backdrop}
          footerComponent={SheetFooter}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            enableFooterMarginAdjustment
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </BottomSheetScrollView>
        </GorhomBottomSheet>
      </FooterContent>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  background: { backgroundColor: palette.surface, borderRadius: 24 },
  handle: { width: 36, backgroundColor: palette.outline },
  content: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
  },
}));
