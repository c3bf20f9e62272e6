import UserX from 'lucide-react-native/icons/user-x';
import { useMemo, type ReactNode } from 'react';
import { countTerm } from '../../core/anonymisation/preview-anonymisation';
import { createTerm } from '../../domain/anonymisation/derive-terms';
import {
  addTerm,
  isTermSelected,
  listOfferedTerms,
  setTermsSelected,
  type CountedTerm,
} from '../../domain/anonymisation/term-selection';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { commonMessages } from '../../i18n/common-messages';
import { useCoreContext, useDeployment, useLongOperation, useMessages, useRouteState } from '../application';
import {
  Button,
  EmptyState,
  ItemList,
  ListRow,
  ProgressDialog,
  Screen,
  SectionHeader,
  Text,
  Tile,
} from '../components';
import { AddTermField } from './add-term-field';
import type { StepProps } from './step-props';

export function TermSelectionScreen({
  preview,
  selection,
  setSelection,
  caption,
  onBack,
  onContinue,
}: StepProps): ReactNode {
  const messages = useMessages(anonymisationMessages);
  const continueLabel = useMessages(commonMessages).continue;
  const { database } = useCoreContext();
  const { deployment } = useDeployment();
  const [typedText, setTypedText] = useRouteState('typed-term', '');
  const typedTerm = createTerm(typedText.trim());
  const { addedTerms, correspondentTypes } = selection;
  // A term with an `entryCount` of 0 is listed only if the user added it.
  const terms = useMemo(
    () =>
      listOfferedTerms(preview, { addedTerms, correspondentTypes, overrides: {} }).filter(
        (term) => term.entryCount !== 0 || addedTerms.includes(term),
      ),
    [preview, addedTerms, correspondentTypes],
  );

  function acceptTerm(term: CountedTerm): void {
    setSelection((previousSelection) => addTerm(previousSelection, term));
    setTypedText('');
  }

  const addTermOperation = useLongOperation(async (progress) => {
    if (typedTerm.key) acceptTerm(await countTerm(database, deployment.id, typedTerm.text, progress));
  });

  function completeStep(): void {
    // `typedTerm` is selected even if its Add button was not pressed.
    if (typedTerm.key) acceptTerm({ ...typedTerm, entryCount: null, example: null });
    onContinue();
  }

  function getSectionTitle(term: CountedTerm | undefined): string | undefined {
    if (!term) return undefined;
    if (addedTerms.includes(term)) return messages.addedTerms;
    return (term.isSelected ? messages.proposedTerms : messages.keptTerms)[term.kind];
  }

  function renderTerm(term: CountedTerm, index: number): ReactNode {
    const sectionTitle = getSectionTitle(term) ?? '';
    const isSelected = isTermSelected(term, selection);
    return (
      <>
        {sectionTitle !== getSectionTitle(terms[index - 1]) && <SectionHeader title={sectionTitle} />}
        <ListRow
          title={term.text}
          subtitle={[term.entryCount !== null && messages.occurrences(term.entryCount), term.example]
            .filter(Boolean)
            .join(': ')}
          isChecked={isSelected}
          onPress={() => setSelection(setTermsSelected(selection, [term.key], !isSelected))}
        />
      </>
    );
  }

  return (
    <Screen
      title={messages.title}
      onBack={onBack}
      isScrollable={false}
      footer={<Button variant="primary" label={continueLabel} onPress={completeStep} />}
    >
      <AddTermField value={typedText} onChange={setTypedText} onAdd={() => addTermOperation.run()} />
      <ItemList
        items={terms}
        getKey={({ key }) => key}
        filterKey={addedTerms[0]?.key}
        header={
          <Tile isCompact caption={caption}>
            <Text variant="heading">{messages.termsTitle}</Text>
            <Text variant="detail">{messages.explanation}</Text>
          </Tile>
        }
        empty={<EmptyState icon={UserX} title={messages.noTermsTitle} message={messages.noTerms} />}
        renderItem={renderTerm}
      />
      <ProgressDialog operation={addTermOperation} title={messages.searching} />
    </Screen>
  );
}
