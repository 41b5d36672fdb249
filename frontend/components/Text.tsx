import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Palette } from '@/theme/palette';
import { MAX_FONT_SCALE, typography } from '@/theme/tokens';
import { usePalette } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
  align?: 'left' | 'center' | 'right';
}

const MUTED_VARIANTS: TextProps['variant'][] = ['secondary', 'caption', 'small'];

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const palette = usePalette();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: palette[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
