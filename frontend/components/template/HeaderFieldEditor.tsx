import { MAX_HEADER_FIELD_COUNT } from '@contracts/templateExtraction';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useSession';
import { checkFixedText, checkLabel, type HeaderFieldValues } from '@/hooks/templateValues';
import { BINDING_SOURCES } from '@/models/template';

import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { Section } from '../layouts/Section';
import { ReorderableList } from './ReorderableList';

interface HeaderFieldEditorProps {
  value: HeaderFieldValues[];
  onChange: (fields: HeaderFieldValues[]) => void;
}

export function HeaderFieldEditor({ value: fields, onChange }: HeaderFieldEditorProps) {
  const { t } = useLocalizer();
  const { createId } = useServices();
  const sourceOptions = BINDING_SOURCES.map((source) => ({
    value: source,
    label: t(`template.sources.${source}`),
  }));
  const addField = () =>
    onChange([
      ...fields,
      { id: createId(), label: t('template.newField'), source: 'text', text: '' },
    ]);

  return (
    <Section title={t('template.headerFields')}>
      <ReorderableList
        items={fields}
        onChange={onChange}
        minItemCount={0}
        getKey={(field) => field.id}
        renderMainField={(field, update) => (
          <TextField
            label={t('template.fieldLabel')}
            value={field.label}
            error={checkLabel(field.label, t)}
            onChange={(label) => update({ ...field, label })}
          />
        )}
        renderDetails={(field, update) => (
          <>
            <SelectField
              label={t('template.fieldValue')}
              value={field.source}
              options={sourceOptions}
              onChange={(source) => update({ ...field, source })}
            />
            {field.source === 'text' && (
              <TextField
                label={t('template.sources.text')}
                value={field.text}
                error={checkFixedText(field, t)}
                onChange={(text) => update({ ...field, text })}
              />
            )}
          </>
        )}
        addLabel={t('template.addHeaderField')}
        onAdd={fields.length < MAX_HEADER_FIELD_COUNT ? addField : undefined}
      />
    </Section>
  );
}
