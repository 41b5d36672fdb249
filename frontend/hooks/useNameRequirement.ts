import { useState } from 'react';

import { useSession } from './useSession';

/** Holds an action back until the freelancer's name, which every sheet prints, is stored. */
export function useNameRequirement() {
  const { store } = useSession();
  const [pending, setPending] = useState<{ action: () => unknown }>();

  function runWithName(action: () => unknown) {
    if (store.getState().data.settings.freelancerName === '') setPending({ action });
    else action();
  }

  /** The props of NameDialog while it must be shown. */
  const nameDialogProps = pending && {
    onDismiss: () => setPending(undefined),
    onSaved: () => {
      setPending(undefined);
      pending.action();
    },
  };

  return { runWithName, nameDialogProps };
}
