import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { IconButton } from '../IconButton';
import { Fill, Row } from '../Row';
import { Text } from '../Text';

/** A header does not scroll, so its text grows less than the content's. */
export const HEADER_FONT_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The blue header of a tab. `children` form a second line. */
export function TabHeader(props: HeaderProps & { children?: ReactNode }) {
  const { title, subtitle, trailing, children } = props;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <Row style={[styles.tabTitleRow, !children && styles.lastLine]}>
        <Fill>
          <Text
            variant="screenTitle"
            color="onHeader"
            role="heading"
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </Fill>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

/** The blue header of a pushed screen. */
export function StackHeader({ title, subtitle, trailing }: HeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <Row
      gap={spacing.xs}
      style={[styles.header, styles.stackHeader, !trailing && styles.paddedEnd, { paddingTop }]}
    >
      <IconButton
        icon="chevron-left"
        color="onHeader"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Fill>
        <Text
          variant="title"
          color="onHeader"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="secondary"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Fill>
      {trailing}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { backgroundColor: palette.header, paddingBottom: spacing.xs },
  tabTitleRow: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  lastLine: { marginBottom: 10 },
  paddedEnd: { paddingRight: spacing.lg },
  stackHeader: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
}));
