import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ColorDot } from '../ColorDot';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldMessage, OutlinedField } from './OutlinedField';

interface PickerFieldProps {
  label: string;
  text: string;
  icon?: IconName;
  dotColor?: string;
  error?: string;
  hint?: string;
  renderDialog: (closeDialog: () => void) => ReactNode;
}

/** Looks like a text field, and opens a dialog when tapped. */
export function PickerField({
  label,
  text,
  icon,
  dotColor,
  error,
  hint,
  renderDialog,
}: PickerFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <Touchable onPress={openDialog} aria-label={`${label}, ${text}`}>
        <OutlinedField
          label={label}
          hasError={error !== undefined}
          render={({ onLayout }) => (
            <Row onLayout={onLayout} style={styles.content}>
              {dotColor && <ColorDot color={dotColor} />}
              <Fill>
                <Text numberOfLines={2}>{text}</Text>
              </Fill>
              {icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
            </Row>
          )}
        />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 50,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
