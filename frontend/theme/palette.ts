/** Colour tokens. This module imports no library, so the exporters can use it in Node. */

export const lightPalette = {
  header: '#0072B1',
  onHeader: '#FFFFFF',
  primary: '#0072B1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E4FF',
  onPrimaryContainer: '#001955',
  background: '#F4F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EFF6',
  onSurface: '#14202B',
  onSurfaceVariant: '#566474',
  outline: '#7A8796',
  outlineVariant: '#DCE3EC',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE8E6',
  onErrorContainer: '#8C1D18',
  warning: '#7A4A00',
  warningContainer: '#FFEFD2',
  signed: '#5B34A8',
  signedContainer: '#ECE4FB',
  success: '#0B6B3A',
  successContainer: '#DDF3E5',
  inverseSurface: '#14202B',
  inverseOnSurface: '#F4F7FB',
  backdrop: '#0E151C99',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  header: '#0B3A57',
  onHeader: '#FFFFFF',
  primary: '#7CC4F5',
  onPrimary: '#00324F',
  primaryContainer: '#12405E',
  onPrimaryContainer: '#D6E4FF',
  background: '#0E151C',
  surface: '#17212B',
  surfaceVariant: '#202D3A',
  onSurface: '#E8EEF4',
  onSurfaceVariant: '#9FB0C1',
  outline: '#718396',
  outlineVariant: '#2A3846',
  error: '#FFB4AB',
  onError: '#5C1410',
  errorContainer: '#4A1714',
  onErrorContainer: '#FFDAD5',
  warning: '#FFCF80',
  warningContainer: '#45300A',
  signed: '#CDB8FF',
  signedContainer: '#33245A',
  success: '#8BDCAB',
  successContainer: '#113A25',
  inverseSurface: '#E8EEF4',
  inverseOnSurface: '#14202B',
  backdrop: '#000000B3',
};

export const NAMED_CUSTOMER_COLORS = [
  { name: 'teal', hex: '#0E8F7E' },
  { name: 'blue', hex: '#0072B1' },
  { name: 'violet', hex: '#7A52CC' },
  { name: 'pink', hex: '#C2407F' },
  { name: 'red', hex: '#C62F2F' },
  { name: 'orange', hex: '#D9661F' },
  { name: 'green', hex: '#5E8C1F' },
] as const;

export const CUSTOMER_COLORS = NAMED_CUSTOMER_COLORS.map((color) => color.hex);
