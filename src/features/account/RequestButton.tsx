import { useState, type ComponentProps } from 'react';

import { ActionButton } from '@ui/components/ActionButton';
import { Column } from '@ui/components/Column';
import { ConfirmDialog } from '@ui/components/ConfirmDialog';
import { Notice } from '@ui/components/Notice';

import { useRequest } from './useRequest';

type ButtonProps = Pick<ComponentProps<typeof ActionButton>, 'label' | 'icon' | 'variant'>;

interface RequestButtonProps extends ButtonProps {
  sendRequest: () => Promise<void>;
  /** A question to ask before sending. */
  confirmation?: { title: string; message: string; confirmLabel: string };
}

/** A button that calls the server, and shows its progress and its failure. */
export function RequestButton({ sendRequest, confirmation, ...buttonProps }: RequestButtonProps) {
  const { isBusy, inputError, requestError, runRequest } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const errorMessage = requestError ?? inputError;

  function startRequest() {
    setIsConfirming(false);
    void runRequest(sendRequest);
  }

  return (
    <Column>
      {errorMessage && <Notice message={errorMessage} />}
      <ActionButton
        {...buttonProps}
        isBusy={isBusy}
        onPress={confirmation ? () => setIsConfirming(true) : startRequest}
      />
      {isConfirming && confirmation && (
        <ConfirmDialog
          {...confirmation}
          isDestructive={buttonProps.variant === 'destructive'}
          onConfirm={startRequest}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
