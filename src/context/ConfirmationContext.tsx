import { createContext, useCallback, useContext, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog, type Confirmation } from '../components/common/ConfirmationDialog';
import { ModalBackground } from '../components/common/ModalBackground';

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<PendingRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest({ confirmation, resolve });
    });
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <ModalBackground isModalOpen={request !== null}>{children}</ModalBackground>
      {request && (
        <ConfirmationDialog
          {...request.confirmation}
          onAnswer={(isConfirmed) => {
            setRequest(null);
            request.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  }
  return requestConfirmation;
}
