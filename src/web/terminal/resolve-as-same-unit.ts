import type { GateUnit } from '../../domain/gate/gate-roster';
import type { GateView } from '../../domain/gate/gate-view';
import type { GateCheckIn } from '../../domain/gate/resolve-identity';
import type { Language } from '../../domain/language';
import type { QueueEntry } from '../station/queue/queue-entry';
import type { StationClient } from '../station/station-state';
import { buildSameUnitDraft } from './gate-commands';

const UNIT_REFERENCE_FIELDS = ['unit_id', 'unit_ids', 'previous_unit_id', 'distinct_unit_ids'];

/** Applies a check-in that the phone refused as a duplicate, and the commands that refer to it, to the present `unit`. */
export function resolveAsSameUnit(
  { client, view, language }: { client: StationClient; view: GateView; language: Language },
  { commandId, input: checkIn }: QueueEntry,
  unit: GateUnit,
): void {
  const replaceAlias = (value: unknown): unknown => {
    if (Array.isArray(value)) return value.map(replaceAlias);
    return value === commandId ? unit.id : value;
  };
  for (const { commandId: laterId, input } of client.getState().entries) {
    const references = UNIT_REFERENCE_FIELDS.filter((field) => [input[field]].flat().includes(commandId)).map(
      (field) => [field, replaceAlias(input[field])],
    );
    if (references.length > 0)
      client.resubmitEntry(laterId, { input: { ...input, ...Object.fromEntries(references) } });
  }
  client.resubmitEntry(commandId, buildSameUnitDraft(view, checkIn as GateCheckIn, unit, language));
}
