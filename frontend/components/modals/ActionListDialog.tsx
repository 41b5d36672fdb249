import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from '../Button';
import { DividedList } from '../lists/ListCard';
import { Dialog } from './Dialog';

interface ActionListDialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** One ListRow per action. */
  children: ReactNode;
}

export function ActionListDialog({ children, ...dialogProps }: ActionListDialogProps) {
  const { t } = useLocalizer();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <Button
          isCompact
          variant="outlined"
          label={t('common.cancel')}
          onPress={dialogProps.onDismiss}
        />
      }
    >
      <DividedList>{children}</DividedList>
    </Dialog>
  );
}
