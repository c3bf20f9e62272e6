import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { anonymiseDeployment, type AnonymisationResult } from '../../core/anonymisation/anonymise-deployment';
import { countTerms, type CountedTerm } from '../../core/anonymisation/preview-anonymisation';
import { toTermKey } from '../../domain/anonymisation/term-matcher';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { useCoreContext, useDeployment, useLongOperation, useMessages, useRouteState } from '../application';
import {
  Badge,
  Button,
  EmptyState,
  ItemList,
  ListRow,
  ProgressDialog,
  Row,
  Screen,
  Text,
  Tile,
  useConfirm,
} from '../components';
import { AddTermField } from './add-term-field';

interface TermSelectionScreenProps {
  proposedTerms: readonly CountedTerm[];
  onAnonymised: (result: AnonymisationResult) => void;
}

export function TermSelectionScreen({ proposedTerms, onAnonymised }: TermSelectionScreenProps): ReactNode {
  const messages = useMessages(anonymisationMessages);
  const context = useCoreContext();
  const { deployment } = useDeployment();
  const requestConfirmation = useConfirm();
  const [terms, setTerms] = useRouteState(
    'terms',
    proposedTerms.map((term) => ({ ...term, isProposed: term.isSelected })),
  );
  const [typedTerm, setTypedTerm] = useRouteState('typed-term', '');

  const addTermOperation = useLongOperation(async (progress) => {
    const termKey = toTermKey(typedTerm);
    if (!termKey) return;
    const addedTerms = await countTerms(
      context.database,
      deployment.id,
      [{ text: typedTerm.trim(), isSelected: true }],
      progress,
    );
    setTerms([
      ...addedTerms.map((term) => ({ ...term, isProposed: true })),
      ...terms.filter(({ text }) => toTermKey(text) !== termKey),
    ]);
    setTypedTerm('');
  });
  const anonymiseOperation = useLongOperation(
    (progress) => {
      // A term that was typed but not yet added is meant to be hidden too.
      const selectedTexts = [
        ...terms.filter(({ isSelected }) => isSelected).map(({ text }) => text),
        typedTerm,
      ].filter(toTermKey);
      return anonymiseDeployment(context, deployment.id, { ...progress, terms: selectedTexts });
    },
    { onSuccess: onAnonymised },
  );

  async function confirmAnonymisation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: messages.confirmTitle,
      message: messages.confirmMessage(deployment.name),
      acknowledgement: messages.acknowledgement,
      confirmLabel: messages.title,
      isDestructive: true,
    });
    if (isConfirmed) anonymiseOperation.run();
  }

  return (
    <Screen
      title={messages.title}
      isScrollable={false}
      footer={
        <Button
          label={messages.submit}
          icon={UserX}
          variant="destructive"
          onPress={() => void confirmAnonymisation()}
        />
      }
    >
      <AddTermField value={typedTerm} onChange={setTypedTerm} onAdd={() => addTermOperation.run()} />
      <ItemList
        items={terms}
        getKey={({ text }) => text}
        header={
          <Tile caption={messages.terms}>
            <Text variant="detail">{messages.explanation}</Text>
          </Tile>
        }
        empty={<EmptyState icon={UserX} title={messages.noTermsTitle} message={messages.noTerms} />}
        renderItem={(term) => (
          <ListRow
            title={term.text}
            subtitle={[messages.occurrences(term.entryCount), term.example].filter(Boolean).join(': ')}
            isChecked={term.isSelected}
            onPress={() =>
              setTerms(
                terms.map((other) => (other === term ? { ...term, isSelected: !term.isSelected } : other)),
              )
            }
          >
            {!term.isProposed && term.entryCount > 0 && (
              <Row>
                <Badge label={messages.notProposed} tone="warning" />
              </Row>
            )}
          </ListRow>
        )}
      />
      <ProgressDialog operation={addTermOperation} title={messages.searching} />
      <ProgressDialog operation={anonymiseOperation} title={messages.running} />
    </Screen>
  );
}
