import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Text } from '../Text';
import { ListRow, type ListRowProps } from './ListRow';

export interface ListGroup {
  title: string;
  data: ListRowProps[];
}

interface GroupedListProps {
  /** Empty groups are left out. */
  groups: ListGroup[];
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualised list that looks like titled ListCards, for lists of any length. */
export function GroupedList({ groups, header, footer, emptyState }: GroupedListProps) {
  const styles = useStyles();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  return (
    <SectionList
      sections={groups.filter((group) => group.data.length > 0)}
      keyExtractor={(_row, index) => String(index)}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.block}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.block}
      ListEmptyComponent={emptyState && <View style={styles.block}>{emptyState}</View>}
      renderSectionHeader={({ section }) => (
        <Text variant="caption" role="heading" style={styles.title}>
          {section.title}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <View style={styles.divider} />}
          <ListRow {...item} />
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { paddingHorizontal: spacing.lg },
  block: { marginTop: spacing.lg, gap: spacing.md },
  title: { marginTop: spacing.lg, marginBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: palette.outlineVariant },
}));
