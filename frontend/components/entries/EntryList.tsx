import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { EntryListState } from '@/hooks/useEntryList';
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
  const openEntry = useCallback(
    (entryId: string) => navigation.navigate('EntryEdit', { kind: 'edit', entryId }),
    [navigation],
  );

  return (
    <FlatList
      key={list.listKey}
      data={list.items}
      keyExtractor={(item) => item.entry.id}
      renderItem={({ item }) => (
        <EntryRow {...item} isToday={item.entry.date === list.today} onPress={openEntry} />
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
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
