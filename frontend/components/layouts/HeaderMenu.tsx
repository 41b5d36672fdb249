import { useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../lists/ListRow';
import { ActionListDialog } from '../modals/ActionListDialog';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

export function HeaderMenu({ title, actions }: { title: string; actions: MenuAction[] }) {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="onHeader"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionListDialog title={title} onDismiss={() => setIsOpen(false)}>
          {actions.map(({ label, icon, onPress, isDestructive }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              tint={isDestructive ? 'error' : undefined}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </ActionListDialog>
      )}
    </>
  );
}
