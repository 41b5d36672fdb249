import { useState } from 'react';

import type { TemplateColumn } from '@contracts/templateExtraction';

import { listStandardColumns } from '@/export/sheetColumns';
import { useLocalizer } from '@/hooks/useLocalizer';
import { checkLabel } from '@/hooks/templateValues';
import type { Localizer } from '@/locales/localizer';

import { TextField } from '../forms/TextField';
import { Section } from '../layouts/Section';
import { ListRow } from '../lists/ListRow';
import { ActionListDialog } from '../modals/ActionListDialog';
import { ReorderableList } from './ReorderableList';

interface ColumnEditorProps {
  value: TemplateColumn[];
  onChange: (columns: TemplateColumn[]) => void;
  /** Gives an added column its label in the sheet's language. */
  sheetLocalizer: Localizer;
}

export function ColumnEditor({ value: columns, onChange, sheetLocalizer }: ColumnEditorProps) {
  const { t } = useLocalizer();
  const [isAdding, setIsAdding] = useState(false);
  const unusedColumns = listStandardColumns(sheetLocalizer).filter(
    ({ key }) => !columns.some((column) => column.key === key),
  );

  function addColumn(column: TemplateColumn) {
    setIsAdding(false);
    onChange([...columns, column]);
  }

  return (
    <Section title={t('template.columns')} footnote={t('template.alwaysPrinted')}>
      <ReorderableList
        items={columns}
        onChange={onChange}
        minItemCount={1}
        getKey={(column) => column.key}
        renderMainField={(column, update) => (
          <TextField
            label={t(`template.columnContents.${column.key}`)}
            value={column.label}
            error={checkLabel(column.label, t)}
            onChange={(label) => update({ ...column, label })}
          />
        )}
        addLabel={t('template.addColumn')}
        onAdd={unusedColumns.length > 0 ? () => setIsAdding(true) : undefined}
      />
      {isAdding && (
        <ActionListDialog title={t('template.addColumn')} onDismiss={() => setIsAdding(false)}>
          {unusedColumns.map((column) => (
            <ListRow
              key={column.key}
              title={t(`template.columnContents.${column.key}`)}
              onPress={() => addColumn(column)}
            />
          ))}
        </ActionListDialog>
      )}
    </Section>
  );
}
