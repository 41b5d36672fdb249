import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Fill, Row } from '../Row';

interface ReorderableListProps<Item> {
  items: Item[];
  onChange: (items: Item[]) => void;
  minItemCount: number;
  getKey: (item: Item) => string;
  /** The field beside the item's buttons. */
  renderMainField: (item: Item, update: (item: Item) => void) => ReactNode;
  renderDetails?: (item: Item, update: (item: Item) => void) => ReactNode;
  addLabel: string;
  /** Undefined if no further item can be added. */
  onAdd?: () => void;
}

function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Buttons instead of dragging, so that VoiceOver users can reorder too. */
export function ReorderableList<Item extends { label: string }>(props: ReorderableListProps<Item>) {
  const { items, onChange } = props;
  const { t } = useLocalizer();

  function renderItem(item: Item, index: number) {
    const update = (changedItem: Item) =>
      onChange(items.map((other) => (other === item ? changedItem : other)));
    const { label } = item;
    return (
      <View key={props.getKey(item)} style={styles.item}>
        <Row gap={0} style={styles.mainLine}>
          <Fill>{props.renderMainField(item, update)}</Fill>
          <Row gap={0} style={styles.buttons}>
            <IconButton
              icon="arrow-up"
              label={t('template.moveUp', { label })}
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(items, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('template.moveDown', { label })}
              isDisabled={index === items.length - 1}
              onPress={() => onChange(moveItem(items, index, index + 1))}
            />
            <IconButton
              icon="close"
              label={t('template.remove', { label })}
              isDisabled={items.length <= props.minItemCount}
              onPress={() => onChange(items.filter((other) => other !== item))}
            />
          </Row>
        </Row>
        {props.renderDetails?.(item, update)}
      </View>
    );
  }

  return (
    <ListCard>
      {items.map(renderItem)}
      {props.onAdd && (
        <ListRow icon="plus" tint="primary" title={props.addLabel} onPress={props.onAdd} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 10, paddingBottom: spacing.md, gap: spacing.sm },
  mainLine: { alignItems: 'flex-start' },
  buttons: { marginTop: spacing.sm, marginRight: -spacing.md },
});
