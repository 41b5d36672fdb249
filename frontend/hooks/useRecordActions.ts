import type { MenuAction } from '@/components/layouts/HeaderMenu';
import {
  deleteCustomer,
  deleteProject,
  isCustomerInUse,
  isProjectInUse,
  updateCustomer,
  updateProject,
} from '@/domain/customers';

import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';

const OPERATIONS = {
  customer: { update: updateCustomer, remove: deleteCustomer, isInUse: isCustomerInUse },
  project: { update: updateProject, remove: deleteProject, isInUse: isProjectInUse },
};

interface ArchivableRecord {
  id: string;
  name: string;
  archived: boolean;
}

/** Archive, restore and delete, which follow the same rule for customers and projects. */
export function useRecordActions(
  kind: keyof typeof OPERATIONS,
  record: ArchivableRecord | undefined,
  onDeleted: () => void,
): MenuAction[] | undefined {
  const { store } = useSession();
  const { t } = useLocalizer();
  const commit = useCommit();
  const confirm = useConfirm();
  if (!record) return undefined;

  const { id, name, archived } = record;
  const { update, remove, isInUse } = OPERATIONS[kind];

  function toggleArchived() {
    const message = t(archived ? 'customers.restored' : 'customers.archivedDone', { name });
    return commit((data) => update(data, id, { archived: !archived }), message);
  }

  async function offerArchive() {
    const isConfirmed = await confirm({
      title: t('customers.deleteBlocked.title'),
      message: t(
        archived ? 'customers.deleteBlocked.archivedMessage' : 'customers.deleteBlocked.message',
        { name },
      ),
      confirmLabel: t(archived ? 'common.ok' : 'customers.archive'),
      cancelLabel: archived ? null : undefined,
    });
    if (isConfirmed && !archived) await toggleArchived();
  }

  async function requestDelete() {
    if (isInUse(store.getState().data, id)) return offerArchive();
    const isConfirmed = await confirm({
      title: t(`customers.delete.${kind}Title`),
      message: t(`customers.delete.${kind}Message`, { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await commit((data) => remove(data, id), t('customers.delete.done', { name })))
    ) {
      onDeleted();
    }
  }

  return [
    {
      label: t(archived ? 'customers.restore' : 'customers.archive'),
      icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
      onPress: toggleArchived,
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: requestDelete,
    },
  ];
}
