import { useState } from 'react';

import type { IconName } from '../Icon';
import { OptionPickerDialog, type Option } from '../modals/OptionPickerDialog';
import { ListRow } from './ListRow';

interface SelectRowProps<Value extends string> {
  title: string;
  icon: IconName;
  value: Value;
  options: Option<Value>[];
  onChange: (value: Value) => unknown;
}

export function SelectRow<Value extends string>({
  title,
  icon,
  value,
  options,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPickerDialog
          title={title}
          value={value}
          options={options}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
