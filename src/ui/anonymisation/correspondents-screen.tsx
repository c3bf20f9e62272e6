import type { ReactNode } from 'react';
import type { Correspondent, CorrespondentType } from '../../domain/anonymisation/derive-terms';
import { getCorrespondentType } from '../../domain/anonymisation/term-selection';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import { Button, ItemList, Screen, Segmented, Text, Tile, useChoice } from '../components';
import type { StepProps } from './step-props';

const CORRESPONDENT_TYPES = ['person', 'post'] as const;

export function CorrespondentsScreen({
  preview,
  selection,
  setSelection,
  caption,
  onBack,
  onContinue,
}: StepProps): ReactNode {
  const messages = useMessages(anonymisationMessages);
  const continueLabel = useMessages(commonMessages).continue;
  const requestChoice = useChoice();

  function setType(correspondents: readonly Correspondent[], type: CorrespondentType): void {
    const types = Object.fromEntries(correspondents.map(({ key }) => [key, type]));
    setSelection((previousSelection) => ({
      ...previousSelection,
      correspondentTypes: { ...previousSelection.correspondentTypes, ...types },
    }));
  }

  async function completeStep(): Promise<void> {
    const unansweredCorrespondents = preview.correspondents.filter(
      (correspondent) => !getCorrespondentType(correspondent, selection),
    );
    if (unansweredCorrespondents.length > 0) {
      const type = await requestChoice({
        title: messages.unansweredTitle(unansweredCorrespondents.length),
        message: unansweredCorrespondents.map(({ text }) => text).join('\n'),
        answerLabels: messages.remainingTypes,
      });
      if (!type) return;
      setType(unansweredCorrespondents, type as CorrespondentType);
    }
    onContinue();
  }

  return (
    <Screen
      title={messages.title}
      onBack={onBack}
      isScrollable={false}
      footer={<Button variant="primary" label={continueLabel} onPress={() => void completeStep()} />}
    >
      <ItemList
        items={preview.correspondents}
        getKey={({ key }) => key}
        empty={null}
        header={
          <Tile isCompact caption={caption}>
            <Text variant="heading">{messages.correspondentsTitle}</Text>
            <Text variant="detail">{messages.correspondentsHint}</Text>
          </Tile>
        }
        renderItem={(correspondent) => (
          <Tile isCompact>
            <Text variant="strong">{correspondent.text}</Text>
            <Text variant="detail" color="secondaryText" numberOfLines={2}>
              {correspondent.terms.find(({ example }) => example)?.example}
            </Text>
            <Segmented
              label={correspondent.text}
              isLabelHidden
              options={CORRESPONDENT_TYPES.map((value) => ({ value, label: messages.types[value] }))}
              value={getCorrespondentType(correspondent, selection)}
              onChange={(type) => setType([correspondent], type)}
            />
          </Tile>
        )}
      />
    </Screen>
  );
}
