import { createContext, useCallback, useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import { useRequiredContext } from '../application/application-context';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { Checkbox } from './toggle';

interface ConfirmOptions {
  title: string;
  /** States the consequences. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** For an irreversible action: the label of a checkbox that enables the confirm button. */
  acknowledgement?: string;
}

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  acknowledgement,
  onAnswer,
}: ConfirmRequest): ReactNode {
  const messages = useMessages(commonMessages);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const actions = (
    <>
      <Button label={cancelLabel ?? messages.cancel} onPress={() => onAnswer(false)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={acknowledgement !== undefined && !isAcknowledged}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={() => onAnswer(false)} actions={actions}>
      <Text>{message}</Text>
      {acknowledgement !== undefined && (
        <Checkbox label={acknowledgement} value={isAcknowledged} onChange={setIsAcknowledged} />
      )}
    </Dialog>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(async (options) => {
    const isConfirmed = await new Promise<boolean>((onAnswer) => setRequest({ ...options, onAnswer }));
    setRequest(null);
    return isConfirmed;
  }, []);
  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog key={request.title} {...request} />}
    </ConfirmContext>
  );
}

/** The promise stays pending if the app locks before the user answers. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
