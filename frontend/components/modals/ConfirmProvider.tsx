import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { ConfirmContext, type Confirm, type ConfirmRequest } from '@/hooks/useConfirm';

import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

interface PendingRequest extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [pendingRequest, setPendingRequest] = useState<PendingRequest>();

  const confirm = useCallback<Confirm>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setPendingRequest((replacedRequest) => {
        replacedRequest?.resolve(false);
        return { ...request, resolve };
      }),
    );
  }, []);

  function answerRequest(isConfirmed: boolean) {
    setPendingRequest(undefined);
    pendingRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* With this host, portal content such as the Stop sheet is inside the context. */}
      <Portal.Host>
        {children}
        {pendingRequest && (
          <Dialog
            title={pendingRequest.title}
            message={pendingRequest.message}
            onDismiss={() => answerRequest(false)}
            actions={
              <DialogButtons
                {...pendingRequest}
                onConfirm={() => answerRequest(true)}
                onCancel={() => answerRequest(false)}
              />
            }
          />
        )}
      </Portal.Host>
    </ConfirmContext>
  );
}
