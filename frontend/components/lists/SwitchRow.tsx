import { Switch } from 'react-native-paper';

import { usePalette } from '@/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          value={value}
          onValueChange={(isOn) => void onChange(isOn)}
          aria-label={rowProps.title}
          color={palette.primary}
        />
      }
    />
  );
}
