import { useState, type ReactNode } from 'react';
import type { FieldChoices } from '../../domain/identity/combine-records';
import { compareRecords } from '../../domain/identity/compare-records';
import { identityMessages } from '../../i18n/identity-messages';
import { useMessages } from '../application';
import { Button, Dialog, layoutStyles, Row } from '../components';
import { FieldChoiceList } from './field-choice-list';
import { RecordComparison } from './record-comparison';
import type { RecordPair } from './record-pair';

export interface IdentityQuestion extends RecordPair {
  title?: string;
  /** Shown above the records. */
  notice?: ReactNode;
  /** False if both records stay as they are, as two stays of one unit do. "Same unit" then asks about no field. */
  combinesRecords?: boolean;
}

interface IdentityDialogProps extends IdentityQuestion {
  /** `choices` is the argument for `combineRecords`. */
  onSameUnit: (choices: FieldChoices) => void;
  onAnotherUnit: () => void;
  onClose: () => void;
}

/**
 * Asks whether two records are one unit, and then which of each two differing values is correct. It preselects nothing.
 * Give it a new `key` for each pair.
 */
export function IdentityDialog({
  title,
  notice,
  combinesRecords = true,
  onSameUnit,
  onAnotherUnit,
  onClose,
  ...pair
}: IdentityDialogProps): ReactNode {
  const messages = useMessages(identityMessages);
  const [choices, setChoices] = useState<FieldChoices | null>(null);
  const fields = combinesRecords
    ? compareRecords(pair.known.record, pair.candidate.record).differingFields
    : [];

  if (choices) {
    const applyButton = (
      <Button
        label={messages.apply}
        variant="primary"
        isLarge
        isDisabled={fields.some((field) => !choices[field])}
        onPress={() => onSameUnit(choices)}
      />
    );
    return (
      <Dialog
        key="choices"
        title={messages.choiceTitle}
        onClose={() => setChoices(null)}
        actions={applyButton}
      >
        <FieldChoiceList {...pair} fields={fields} choices={choices} onChange={setChoices} />
      </Dialog>
    );
  }
  const answerButtons = (
    <Row align="stretch">
      <Button
        label={messages.sameUnit}
        isLarge
        onPress={() => (fields.length > 0 ? setChoices({}) : onSameUnit({}))}
        style={layoutStyles.fill}
      />
      <Button label={messages.anotherUnit} isLarge onPress={onAnotherUnit} style={layoutStyles.fill} />
    </Row>
  );
  return (
    <Dialog title={title ?? messages.title} onClose={onClose} actions={answerButtons}>
      {notice}
      <RecordComparison {...pair} />
    </Dialog>
  );
}
