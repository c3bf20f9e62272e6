import type { GateUnit } from '../../domain/gate/gate-roster';
import type { GateView } from '../../domain/gate/gate-view';
import type { Language } from '../../domain/language';
import type { StationClient } from '../station/station-state';
import { buildActionDraft } from './gate-commands';

/**
 * Resolves the check-in `commandId`, which the phone refused as a duplicate of the present `unit`. It becomes the return
 * of a deployed unit, with its time, and is otherwise discarded. The commands that refer to it apply to `unit`.
 */
export function resolveAsSameUnit(
  { client, view, language }: { client: StationClient; view: GateView; language: Language },
  commandId: string,
  unit: GateUnit,
): void {
  for (const entry of client.getState().entries) {
    const unitIds = [entry.input.unit_ids].flat();
    if (!unitIds.includes(commandId)) continue;
    const unit_ids = unitIds.map((id) => (id === commandId ? unit.id : id));
    client.resubmitEntry(entry.commandId, { input: { ...entry.input, unit_ids } });
  }
  const returnDraft = unit.state === 'deployed' && buildActionDraft(view, { units: [unit] }, language);
  if (returnDraft) client.resubmitEntry(commandId, returnDraft);
  else client.discardEntry(commandId);
}
