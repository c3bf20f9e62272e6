import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createDuplicateError } from '../../core/check-in/find-duplicate-unit';
import { listIdentityQuestions } from '../../core/check-in/list-identity-questions';
import type { CommandInput } from '../../core/commands/command-registry';
import { getUnit } from '../../core/units/get-unit';
import { toCheckInInput, toUnitRecord } from '../../domain/check-in/form-input';
import { createFormValues } from '../../domain/check-in/form-values';
import { getEntityId } from '../../domain/commands/command-request';
import { resolveTimestampInput } from '../../domain/time/timestamp-input';
import { formatStrength } from '../../domain/units/strength';
import { checkInMessages } from '../../i18n/check-in-messages';
import { useCoreContext, useDeployment, useLanguage } from '../application';
import type { Toast } from '../application/toast-store';
import { useCommandExecutor } from '../commands/use-command-executor';
import { getUnitTitle } from '../identity/get-unit-title';
import { useIdentityDialog } from '../identity/use-identity-dialog';
import type { CheckInDraft, CheckInOrigin } from './check-in-draft';
import { collectIdentityAnswers, type IdentityAnswers } from './collect-identity-answers';
import { useUnitCombination } from './use-unit-combination';

export type DuplicateAnswer = 'same_unit' | 'another_unit';

export interface CheckInResult {
  /** The id of the new unit, or of the present one that the user recognized. */
  unitId: string;
  /** The caller shows it as the form closes, so that the form does not render it first. */
  toast?: Toast;
}

interface CheckInSubmission {
  submitDraft: (draft: CheckInDraft, duplicateAnswer?: DuplicateAnswer) => Promise<CheckInResult>;
  identityDialog: ReactNode;
}

function listDistinctUnitIds(origin: CheckInOrigin | null): string[] {
  return (origin?.kind === 'scan' && origin.distinctUnitIds) || [];
}

function toLinkInput(
  origin: CheckInOrigin | null,
  { announcement, previousUnitId, distinctUnitIds }: IdentityAnswers,
): Partial<CommandInput<'checkInUnit'>> {
  const announced_unit_id = origin?.kind === 'announced' ? origin.announcedUnitId : announcement?.id;
  return {
    ...(announcement && toCheckInInput(createFormValues(announcement))),
    announced_unit_id,
    is_prefilled: announced_unit_id !== undefined,
    previous_unit_id: origin?.kind === 'previous' ? origin.previousUnitId : previousUnitId,
    distinct_unit_ids: [...listDistinctUnitIds(origin), ...distinctUnitIds],
  };
}

export function useCheckInSubmission(): CheckInSubmission {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const combineIntoUnit = useUnitCombination();
  const language = useLanguage();
  const deploymentId = useDeployment().deployment.id;
  const { promptForIdentity, identityDialog } = useIdentityDialog();
  const unconfirmedCommandRef = useRef<{ commandId: string; draftJson: string } | null>(null);

  /** A retry of an unchanged draft repeats its `command_id`, in case the failure came after the commit. */
  function getCommandId(draft: CheckInDraft): string {
    const draftJson = JSON.stringify(draft);
    if (unconfirmedCommandRef.current?.draftJson !== draftJson) {
      const commandId = context.ports.cryptoProvider.createUuid().replaceAll('-', '');
      unconfirmedCommandRef.current = { commandId, draftJson };
    }
    return unconfirmedCommandRef.current.commandId;
  }

  /** The check-in is committed, so a failed read only shortens the message. */
  async function createCheckInToast(unitId: string): Promise<Toast> {
    const messages = checkInMessages[language];
    const unit = await getUnit(context.database, deploymentId, unitId).catch(() => null);
    return {
      message: unit ? messages.checkedIn(getUnitTitle(unit), formatStrength(unit)) : messages.unitCheckedIn,
      onUndo: () => executeCommand('voidUnit', { unit_id: unitId }),
    };
  }

  async function submitDraft(draft: CheckInDraft, duplicateAnswer?: DuplicateAnswer): Promise<CheckInResult> {
    const { origin } = draft;
    const confirmsDuplicate = duplicateAnswer === 'another_unit';
    const input = { ...toCheckInInput(draft), occurred_at: resolveTimestampInput(draft.occurred_at) };
    Keyboard.dismiss();
    const { candidate, present, announced, departed } = await listIdentityQuestions(
      context.database,
      toUnitRecord(input),
      {
        deploymentId,
        language,
        isScanned: origin?.kind === 'scan',
        distinctUnitIds: listDistinctUnitIds(origin),
      },
    );
    const announcedUnitId = origin?.kind === 'announced' ? origin.announcedUnitId : undefined;
    // An announced unit is compared instead, since only "Same unit" ends its announcement without a second check-in.
    if (present[0]?.verdict === 'match' && !duplicateAnswer && !announcedUnitId)
      throw createDuplicateError(present[0].unit);
    // Differing values need the side-by-side dialog.
    if (duplicateAnswer === 'same_unit' && present[0]?.differingFields.length === 0) {
      await combineIntoUnit(present[0].unit, candidate, {});
      return { unitId: present[0].unit.id };
    }
    const questions = {
      candidate,
      present: confirmsDuplicate ? [] : present,
      announced: origin?.kind === 'announced' ? [] : announced,
      departed: origin?.kind === 'previous' ? [] : departed,
    };
    const answers = await collectIdentityAnswers(questions, promptForIdentity, language);
    if (answers.present) {
      await combineIntoUnit(answers.present.unit, candidate, answers.present.choices, announcedUnitId);
      return { unitId: answers.present.unit.id };
    }
    const receipt = await executeCommand(
      'checkInUnit',
      { ...input, ...toLinkInput(origin, answers), confirm_duplicate: confirmsDuplicate },
      { command_id: getCommandId(draft) },
    );
    unconfirmedCommandRef.current = null;
    const unitId = getEntityId(receipt);
    return { unitId, toast: await createCheckInToast(unitId) };
  }

  return { submitDraft, identityDialog };
}
