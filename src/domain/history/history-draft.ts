import type { Task } from '../entities/task';
import type { Unit } from '../entities/unit';
import type { EntityChange } from '../log/log-entry';
import { buildUnitHistory, findTransition, type UnitHistory } from '../units/unit-history';
import type { LoggedChange } from './logged-change';
import type { FactReference, LoggedFact, UnitFact } from './unit-fact';

/** The `seq` of the facts that a draft adds. It is never logged. */
export const PENDING_SEQ = Number.MAX_SAFE_INTEGER;

function mergeChanges(first: EntityChange | undefined, second: EntityChange): EntityChange {
  const facts = [...(first?.facts ?? []), ...(second.facts ?? [])];
  const retracts = [...(first?.retracts ?? []), ...(second.retracts ?? [])];
  return {
    ...second,
    field_values: { ...first?.field_values, ...second.field_values },
    // Without `facts`, a unit's change would be read by the conventions of 0.2.0.
    ...(second.entity_type === 'unit' && { facts }),
    ...(retracts.length > 0 && { retracts }),
  } as EntityChange;
}

/** The changes of an entry that is not logged yet, and the units and tasks as they would be after it. */
export class HistoryDraft {
  /** By entity id, in the order of their first change. */
  readonly changes = new Map<string, EntityChange>();
  readonly units = new Map<string, UnitDraft>();
  readonly storedTasks = new Map<string, Task>();
  /** The tasks whose creation the entry reverts. */
  readonly removedTaskIds = new Set<string>();

  /** `changes` is empty for a unit that the entry creates. */
  addUnit(row: Unit, changes: readonly LoggedChange[]): UnitDraft {
    const unit = new UnitDraft(this, row, changes);
    this.units.set(row.id, unit);
    return unit;
  }

  addChange(change: EntityChange): void {
    this.changes.set(change.entity_id, mergeChanges(this.changes.get(change.entity_id), change));
  }

  setTaskValues(task: Task, field_values: Partial<Task> = {}): void {
    if (!this.storedTasks.has(task.id)) this.storedTasks.set(task.id, task);
    this.addChange({ entity_type: 'task', entity_id: task.id, field_values });
  }

  findTask(taskId: string | null | undefined): Task | undefined {
    const task = this.storedTasks.get(taskId ?? '');
    const change = task && this.changes.get(task.id);
    return change ? ({ ...task, ...change.field_values } as Task) : task;
  }

  /** By `unit_number`, so a parent precedes the units that were split from it. */
  listUnits(): UnitDraft[] {
    return [...this.units.values()].sort((first, second) => first.row.unit_number - second.row.unit_number);
  }
}

export class UnitDraft {
  readonly draft: HistoryDraft;
  /** As it is stored. */
  readonly row: Unit;
  readonly storedHistory: UnitHistory;
  private readonly storedChanges: readonly LoggedChange[];
  private cache: { change: EntityChange | undefined; history: UnitHistory };

  constructor(draft: HistoryDraft, row: Unit, storedChanges: readonly LoggedChange[]) {
    this.draft = draft;
    this.row = row;
    this.storedChanges = storedChanges;
    this.storedHistory = buildUnitHistory(storedChanges);
    this.cache = { change: undefined, history: this.storedHistory };
  }

  get change(): EntityChange | undefined {
    return this.draft.changes.get(this.row.id);
  }

  /** Includes the draft's change. */
  get history(): UnitHistory {
    const { change } = this;
    if (!change) return this.storedHistory;
    if (change !== this.cache.change) {
      const pendingChange = { ...change, seq: PENDING_SEQ, event: { changes: [] } };
      this.cache = { change, history: buildUnitHistory([...this.storedChanges, pendingChange]) };
    }
    return this.cache.history;
  }

  getHistoryBefore(seq: number): UnitHistory {
    return buildUnitHistory(this.storedChanges.filter((change) => change.seq < seq));
  }

  /** Sets fields that are not derived from facts. */
  setValues(field_values: Partial<Unit>): void {
    this.draft.addChange({ entity_type: 'unit', entity_id: this.row.id, field_values });
  }

  addFact(fact: LoggedFact): void {
    this.draft.addChange({ entity_type: 'unit', entity_id: this.row.id, field_values: {}, facts: [fact] });
  }

  correctFact(
    { seq, attribute }: FactReference,
    correction: Pick<LoggedFact, 'valid_from' | 'field_values'>,
  ): void {
    this.addFact({ attribute, supersedes_seq: seq, ...correction });
  }

  retractFact({ seq, attribute }: FactReference): void {
    const retracts = [{ seq, attribute }];
    this.draft.addChange({ entity_type: 'unit', entity_id: this.row.id, field_values: {}, retracts });
  }

  /** Whether the draft adds `fact`, restores it or changes its time. */
  isFactMoved(fact: UnitFact): boolean {
    return findTransition(this.storedHistory, fact)?.fact.timeMs !== fact.timeMs;
  }

  /** The other side of the split or join `fact`. Its `fact` is undefined if that side was reverted. */
  findCounterpart({ seq, value }: UnitFact): { unit: UnitDraft; fact: UnitFact | undefined } | undefined {
    const unit = this.draft.units.get(value.other_unit_id ?? '');
    return unit && { unit, fact: unit.history.facts.find((fact) => fact.seq === seq && fact.value.transfer) };
  }
}
