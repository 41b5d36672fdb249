import { View } from 'react-native';

import { DividedList } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import type { Option } from '../modals/OptionPickerDialog';
import { Text } from '../Text';

interface ChoiceListProps<Value extends string> {
  question: string;
  options: Option<Value>[];
  /** Undefined until the user has answered: nothing is preselected. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value extends string>({
  question,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup">
      <Text>{question}</Text>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            icon={option.value === value ? 'radiobox-marked' : 'radiobox-blank'}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </DividedList>
    </View>
  );
}
