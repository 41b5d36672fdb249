import type { Language } from '@contracts/templateExtraction';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, according to `mode`. */
  value: string;
  onChange: (value: string) => void;
  label: string;
  language: Language;
  isDark: boolean;
  accentColor: string;
}
