import type { DraftKey } from '../../core/drafts/drafts';
import type { Unit } from '../../domain/entities/unit';

/** The props of a dialog that applies one command to present units. */
export interface UnitDialogProps {
  units: readonly Unit[];
  onClose: () => void;
  /** Called instead of `onClose` after the command. */
  onDone: () => void;
}

export function buildDialogDraftKey(
  deploymentId: string,
  formName: string,
  units: readonly Unit[],
): DraftKey {
  return { deploymentId, key: `${formName}:${units.map(({ unit_number }) => unit_number).join()}` };
}
