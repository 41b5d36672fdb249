import { StackActions, useNavigation } from '@react-navigation/native';

import { normalizeEndTime } from '@/domain/localTime';
import type { EntryDraft } from '@/hooks/useEntryDraft';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectOptions } from '@/hooks/useProjectOptions';

import { Card } from '../Card';
import { BreakField } from '../forms/BreakField';
import { DateTimeField } from '../forms/DateTimeField';
import { DescriptionField } from '../forms/DescriptionField';
import { FieldPair } from '../forms/FieldPair';
import { ModeField } from '../forms/ModeField';
import { SelectField } from '../forms/SelectField';
import { WorkedTimeLine } from '../forms/WorkedTimeLine';
import { FormScreen } from '../layouts/FormScreen';
import type { MenuAction } from '../layouts/HeaderMenu';

export function EntryForm({ draft }: { draft: EntryDraft }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { form, times, projectColor, isAutoBreakOn, selectProject, requestDelete } =
    useEntryForm(draft);
  const { projectId } = form.values;
  const projectOptions = useProjectOptions(draft.fields.projectId);

  const menuActions: MenuAction[] | undefined = draft.original && [
    {
      label: t('entries.duplicate'),
      icon: 'content-copy',
      onPress: () =>
        navigation.dispatch(
          StackActions.replace('EntryEdit', { kind: 'duplicate', entryId: draft.id }),
        ),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: requestDelete,
    },
  ];

  return (
    <FormScreen
      title={t(draft.original ? 'entries.editTitle' : 'entries.newTitle')}
      form={form}
      menuActions={menuActions}
    >
      <Card>
        <SelectField
          label={t('entries.fields.project')}
          value={projectId}
          options={projectOptions}
          dotColor={projectColor}
          onChange={selectProject}
        />
        <DateTimeField mode="date" label={t('entries.fields.date')} {...form.bindField('date')} />
        <FieldPair>
          <DateTimeField
            mode="time"
            label={t('entries.fields.start')}
            {...form.bindField('start')}
          />
          <DateTimeField
            mode="time"
            label={t('entries.fields.end')}
            {...form.bindField('end')}
            onChange={(time) => form.setValue('end', normalizeEndTime(time))}
          />
        </FieldPair>
        <BreakField {...form.bindField('breakText')} isAutomatic={isAutoBreakOn} />
        <WorkedTimeLine parts={times ? [times] : []} />
        <ModeField {...form.bindField('mode')} />
        <DescriptionField {...form.bindField('description')} projectId={projectId} />
      </Card>
    </FormScreen>
  );
}
