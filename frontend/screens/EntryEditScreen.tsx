import { AddCustomerPrompt } from '@/components/customers/AddCustomerPrompt';
import { EntryForm } from '@/components/entries/EntryForm';
import { StackHeader } from '@/components/layouts/Header';
import { ScrollScreen } from '@/components/layouts/Screen';
import { useEntryDraft } from '@/hooks/useEntryDraft';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

export function EntryEditScreen({ route }: ScreenProps<'EntryEdit'>) {
  const { t } = useLocalizer();
  const draft = useEntryDraft(route.params);
  if (draft) return <EntryForm draft={draft} />;
  return (
    <ScrollScreen header={<StackHeader title={t('entries.newTitle')} />}>
      <AddCustomerPrompt />
    </ScrollScreen>
  );
}
