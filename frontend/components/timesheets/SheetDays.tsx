import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getById } from '@/domain/collections';
import type { Timesheet, TimesheetRow } from '@/domain/timesheet';
import { getSheetLocalizer } from '@/export/sheetLanguage';
import { listSheetNotes } from '@/export/sheetNotes';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import type { EntryEditParams } from '@/navigation/routes';

import { ListRow } from '../lists/ListRow';
import { ActionListDialog } from '../modals/ActionListDialog';
import { Text } from '../Text';
import { HeaderFieldsCard } from './HeaderFieldsCard';
import { SheetTable } from './SheetTable';

/** The sheet as it is printed. A tap on a day edits its entries or adds one. */
export function SheetDays({ timesheet }: { timesheet: Timesheet }) {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { t, formatLongDay } = localizer;
  const { projects } = useAppData();
  const [openRow, setOpenRow] = useState<TimesheetRow>();
  const sheetLocalizer = getSheetLocalizer(timesheet.customer, localizer.language);

  function openEntryEdit(params: EntryEditParams) {
    setOpenRow(undefined);
    navigation.navigate('EntryEdit', params);
  }
  const addEntry = ({ date }: TimesheetRow) =>
    openEntryEdit({ kind: 'new', date, customerId: timesheet.customer.id });

  return (
    <>
      <HeaderFieldsCard timesheet={timesheet} localizer={sheetLocalizer} />
      <SheetTable
        timesheet={timesheet}
        localizer={sheetLocalizer}
        onPressRow={(row) => (row.work ? setOpenRow(row) : addEntry(row))}
      />
      {listSheetNotes(timesheet, localizer).map((note) => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
      {openRow && (
        <ActionListDialog
          title={formatLongDay(openRow.date)}
          onDismiss={() => setOpenRow(undefined)}
        >
          {openRow.entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={`${entry.start}–${entry.end}`}
              subtitle={entry.description || getById(projects, entry.projectId).name}
              dotColor={getById(projects, entry.projectId).color}
              maxLineCount={2}
              hasChevron
              onPress={() => openEntryEdit({ kind: 'edit', entryId: entry.id })}
            />
          ))}
          <ListRow
            icon="plus"
            tint="primary"
            title={t('entries.add')}
            onPress={() => addEntry(openRow)}
          />
        </ActionListDialog>
      )}
    </>
  );
}
