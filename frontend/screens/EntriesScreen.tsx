import { useNavigation } from '@react-navigation/native';

import { AddButton } from '@/components/AddButton';
import { EmptyState } from '@/components/EmptyState';
import { CustomerFilter } from '@/components/entries/CustomerFilter';
import { EntryList } from '@/components/entries/EntryList';
import { SearchField } from '@/components/entries/SearchField';
import { GoToTimerButton } from '@/components/GoToTimerButton';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/layouts/Header';
import { MonthSelector } from '@/components/layouts/MonthSelector';
import { Screen } from '@/components/layouts/Screen';
import { useEntryList } from '@/hooks/useEntryList';
import { useLocalizer } from '@/hooks/useLocalizer';

export function EntriesScreen() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const list = useEntryList();
  const { query, changeQuery } = list;
  const addEntry = () =>
    navigation.navigate('EntryEdit', {
      kind: 'new',
      date: list.newEntryDate,
      customerId: list.customerId,
    });

  const searchButton =
    query === undefined ? (
      <IconButton
        icon="magnify"
        color="onHeader"
        label={t('entries.search.label')}
        onPress={() => changeQuery('')}
      />
    ) : (
      <IconButton
        icon="close"
        color="onHeader"
        label={t('entries.search.close')}
        onPress={() => changeQuery(undefined)}
      />
    );
  const emptyState = list.isSearching ? (
    <EmptyState
      icon="magnify"
      title={t('entries.search.emptyTitle')}
      message={t('entries.search.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon="format-list-bulleted"
      title={t('entries.empty.title')}
      message={t('entries.empty.message')}
    >
      <GoToTimerButton />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Entries')} trailing={searchButton}>
          {query === undefined ? (
            <MonthSelector month={list.month} onChange={list.selectMonth} />
          ) : (
            <SearchField value={query} onChange={changeQuery} />
          )}
        </TabHeader>
      }
    >
      <CustomerFilter list={list} />
      <EntryList list={list} emptyState={emptyState} />
      {query === undefined && <AddButton label={t('entries.add')} onPress={addEntry} />}
    </Screen>
  );
}
