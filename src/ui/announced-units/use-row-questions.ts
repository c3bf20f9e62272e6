import type { ReactNode } from 'react';
import {
  getCounterpartKey,
  type PlannedRow,
  type RowAnswer,
  type RowAnswers,
} from '../../domain/announced-units/import-plan';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { importMessages } from '../../i18n/import-messages';
import { useCommand, useMessages } from '../application';
import { useIdentityDialog } from '../identity/use-identity-dialog';

interface RowQuestions {
  /** Shows each undecided row beside its counterpart. Closing the dialog keeps the answers given so far. */
  promptForUndecidedRows: (rows: readonly PlannedRow[]) => void;
  identityDialog: ReactNode;
}

export function useRowQuestions(onAnswers: (answers: RowAnswers) => void): RowQuestions {
  const messages = useMessages(importMessages);
  const { knownStates } = useMessages(announcedUnitMessages);
  const { promptForIdentity, identityDialog } = useIdentityDialog();
  const promptCommand = useCommand(async (rows: readonly PlannedRow[]) => {
    const answers: Record<number, RowAnswer> = {};
    try {
      for (const { status, rowNumber, record, counterpart } of rows) {
        if (status !== 'undecided' || !counterpart) continue;
        const isKnownUnit = 'id' in counterpart;
        const label = isKnownUnit ? knownStates[counterpart.state] : messages.rowName(counterpart.rowNumber);
        const choices = await promptForIdentity({
          known: { label, record: counterpart },
          candidate: { label: messages.rowName(rowNumber), record },
          combinesRecords: !isKnownUnit,
        });
        answers[rowNumber] = choices
          ? { counterpartKey: getCounterpartKey(counterpart), choices }
          : 'another_unit';
      }
    } finally {
      if (Object.keys(answers).length > 0) onAnswers(answers);
    }
  });
  return { promptForUndecidedRows: promptCommand.run, identityDialog };
}
