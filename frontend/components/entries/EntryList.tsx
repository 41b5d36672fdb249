import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { EntryListItem, EntryListState } from '@/hooks/useEntryList';
import { spacing } from '@/theme/tokens';

import { ADD_BUTTON_CLEARANCE } from '../AddButton';
import { EntryRow } from './EntryRow';

export function EntryList({
  list,
  emptyState,
}: {
  list: EntryListState;
  emptyState: ReactElement;
}) {
  const navigation = useNavigation();
  const listRef = useRef<FlatList<EntryListItem>>(null);
  const openEntry = useCallback(
    (entryId: string) => navigation.navigate('EntryEdit', { kind: 'edit', entryId }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.month, list.customerId, list.query]);

  return (
    <FlatList
      ref={listRef}
      data={list.items}
      // Keyed by index, a new month or search updates the mounted rows and mounts no new ones.
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => (
        <EntryRow {...item} isToday={item.entry.date === list.today} onPress={openEntry} />
      )}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={3}
      onEndReached={list.loadMoreResults}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
});
