import type { ListedEntry } from '../../domain/logbook/open-items';
import type { Delivery, QueueEntry } from '../station/queue/queue-entry';
import type { StationState } from '../station/station-state';

/** The station's commands that a list, loaded after `knownDeliveries`, does not reflect yet. Oldest first. */
export function listPendingCommands(
  { deployment, deliveries, entries }: StationState,
  knownDeliveries: readonly Delivery[],
): QueueEntry[] {
  const knownCommands = new Set<QueueEntry>(knownDeliveries);
  return [...deliveries, ...entries].filter(
    (command) => !knownCommands.has(command) && command.deployment.id === deployment?.id,
  );
}

const ITEM_STATES: Partial<Record<string, ListedEntry['item_state']>> = {
  resolveEntry: 'done',
  reopenEntry: 'open',
};

/** The `item_state` that `entry` has after `pendingCommands`. */
export function getItemState(
  entry: ListedEntry,
  pendingCommands: readonly QueueEntry[],
): ListedEntry['item_state'] {
  return pendingCommands
    .filter(({ input, refusal }) => input.seq === entry.seq && !refusal)
    .reduce(
      (itemState, { commandName }) => itemState && (ITEM_STATES[commandName] ?? itemState),
      entry.item_state,
    );
}
