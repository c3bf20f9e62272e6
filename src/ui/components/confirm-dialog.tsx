import { createContext, useCallback, useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import { useRequiredContext } from '../application/application-context';
import { Button } from './button';
import { Dialog } from './dialog';
import { NestedDialogProvider } from './nested-dialog';
import { Text } from './text';
import { Checkbox } from './toggle';

interface QuestionOptions {
  title: string;
  /** States the consequences. */
  message: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** For an irreversible action: the label of a checkbox that enables the answers. */
  acknowledgement?: string;
}

interface ChoiceOptions extends QuestionOptions {
  /** By answer. Of several answers, none is emphasized. */
  answerLabels: Readonly<Record<string, string>>;
}

interface ChoiceRequest extends ChoiceOptions {
  onAnswer: (answer: string | null) => void;
}

/** Resolves to null if the user cancels. */
type RequestChoice = (options: ChoiceOptions) => Promise<string | null>;

const ConfirmContext = createContext<RequestChoice | null>(null);

function ConfirmDialog({
  title,
  message,
  answerLabels,
  cancelLabel,
  isDestructive,
  acknowledgement,
  onAnswer,
}: ChoiceRequest): ReactNode {
  const messages = useMessages(commonMessages);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const answers = Object.entries(answerLabels);
  const emphasizedVariant = isDestructive ? 'destructive' : 'primary';
  const actions = (
    <>
      <Button label={cancelLabel ?? messages.cancel} onPress={() => onAnswer(null)} />
      {answers.map(([answer, label]) => (
        <Button
          key={answer}
          label={label}
          variant={answers.length === 1 ? emphasizedVariant : undefined}
          isDisabled={acknowledgement !== undefined && !isAcknowledged}
          onPress={() => onAnswer(answer)}
        />
      ))}
    </>
  );
  return (
    <Dialog title={title} onClose={() => onAnswer(null)} actions={actions}>
      <Text>{message}</Text>
      {acknowledgement !== undefined && (
        <Checkbox label={acknowledgement} value={isAcknowledged} onChange={setIsAcknowledged} />
      )}
    </Dialog>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ChoiceRequest | null>(null);
  const requestChoice = useCallback<RequestChoice>(async (options) => {
    const answer = await new Promise<string | null>((onAnswer) => setRequest({ ...options, onAnswer }));
    setRequest(null);
    return answer;
  }, []);
  return (
    <ConfirmContext value={requestChoice}>
      <NestedDialogProvider dialog={request && <ConfirmDialog key={request.title} {...request} />}>
        {children}
      </NestedDialogProvider>
    </ConfirmContext>
  );
}

/** The promise stays pending if the app locks before the user answers. */
export function useChoice(): RequestChoice {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

/** `useChoice` with one answer. */
export function useConfirm(): (options: QuestionOptions & { confirmLabel: string }) => Promise<boolean> {
  const requestChoice = useChoice();
  return async ({ confirmLabel, ...options }) =>
    (await requestChoice({ ...options, answerLabels: { confirmed: confirmLabel } })) !== null;
}
