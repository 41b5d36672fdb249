import GorhomBottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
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
  return <BottomSheetFooter {...props}>{useContext(FooterContent)}</BottomSheetFooter>;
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
  const [footerHeight, setFooterHeight] = useState(0);
  // The inset makes iOS scroll the field being typed in above the footer.
  const contentInset = { bottom: useKeyboardHeight() > 0 ? footerHeight : 0 };
  const measuredFooter = (
    <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      <Footer>{footer}</Footer>
    </View>
  );
  return (
    <Animated.View
      exiting={FADE_OUT}
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <FooterContent value={measuredFooter}>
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
            keyboardShouldPersistTaps="handled"
            contentInset={contentInset}
            contentContainerStyle={styles.content}
          >
            {children}
            {/* The footer floats above the content, which must end clear of it. */}
            <View style={{ height: footerHeight }} />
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
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
  },
}));
