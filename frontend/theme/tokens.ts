import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { card: 16, button: 12, input: 8 };
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  timer: { fontFamily: extraBold, fontSize: 64, lineHeight: 80, fontVariant: ['tabular-nums'] },
  screenTitle: { fontFamily: extraBold, fontSize: 28, lineHeight: 36 },
  largeFigure: { fontFamily: extraBold, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
