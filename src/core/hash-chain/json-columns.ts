import type { EntityChange, LogEvent } from '../../domain/log/log-entry';
import { TABLE_BY_ENTITY_TYPE } from '../database/entity-rows';

/** Undefined for malformed JSON, which an altered file can hold. */
export function parseJsonColumn(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function hasFieldValues(item: { field_values?: unknown } | null): boolean {
  return typeof item?.field_values === 'object' && item.field_values !== null;
}

function isOptionalList<Item>(
  items: Item[] | undefined,
  isValidItem: (item: Item | null) => boolean,
): boolean {
  return items === undefined || (Array.isArray(items) && items.every(isValidItem));
}

function isEntityChange(change: Partial<EntityChange> | null): boolean {
  return (
    typeof change?.entity_id === 'string' &&
    Object.hasOwn(TABLE_BY_ENTITY_TYPE, String(change.entity_type)) &&
    hasFieldValues(change) &&
    isOptionalList(
      change.facts,
      (fact) =>
        typeof fact?.attribute === 'string' && (fact.field_values === undefined || hasFieldValues(fact)),
    ) &&
    isOptionalList(change.retracts, (retraction) => typeof retraction?.seq === 'number') &&
    isOptionalList(change.corrected_periods, hasFieldValues)
  );
}

function isChangeList(value: unknown): value is EntityChange[] {
  return Array.isArray(value) && value.every(isEntityChange);
}

/** Null if the column is null or malformed. */
export function parseEvent(json: string | null): LogEvent | null {
  const event = json === null ? null : (parseJsonColumn(json) as LogEvent | null | undefined);
  return event && typeof event.type === 'string' && isChangeList(event.changes) ? event : null;
}

/** Null if the column is null or malformed. */
export function parsePersonalChanges(json: string | null): EntityChange[] | null {
  const changes = json === null ? null : parseJsonColumn(json);
  return isChangeList(changes) ? changes : null;
}

/** The event of an entry, with the values of its personal data instead of the placeholders. */
export function parseUnmaskedEvent(entry: { event: string | null; changes: string | null }): LogEvent | null {
  const event = parseEvent(entry.event);
  for (const { entity_id, field_values } of parsePersonalChanges(entry.changes) ?? []) {
    const change = event?.changes.find((candidate) => candidate.entity_id === entity_id);
    if (change) Object.assign(change.field_values, field_values);
  }
  return event;
}
