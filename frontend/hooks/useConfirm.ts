import { createContext, useContext } from 'react';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to Cancel. Null leaves the button out, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves with true if the user confirms. */
export type Confirm = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider');
  return confirm;
}
