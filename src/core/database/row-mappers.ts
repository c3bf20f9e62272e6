import type { Deployment } from '../../domain/entities/deployment';
import type { MealPlan } from '../../domain/entities/meal-plan';
import type { Task } from '../../domain/entities/task';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import type { SqlValue } from '../ports/sql-driver';
import type { Row } from './schema';

export function toSqlValue(value: unknown): SqlValue {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' ? JSON.stringify(value) : (value as SqlValue);
}

export function toDeployment(row: Row<Deployment>): Deployment {
  return { ...row, is_exercise: row.is_exercise === 1, anonymised: row.anonymised === 1 };
}

export function toUnit(row: Row<Unit>): Unit {
  return { ...row, vehicles: JSON.parse(row.vehicles) };
}

export function toAnnouncedUnit(row: Row<AnnouncedUnit>): AnnouncedUnit {
  return { ...row, vehicles: JSON.parse(row.vehicles) };
}

export function toTask(row: Row<Task>): Task {
  // Releases up to 0.2.0 did not log `dispatched_unit_ids`.
  const dispatched_unit_ids = JSON.parse(row.dispatched_unit_ids ?? row.unit_ids);
  return { ...row, unit_ids: JSON.parse(row.unit_ids), dispatched_unit_ids };
}

export function toMealPlan(row: Row<MealPlan>): MealPlan {
  return { ...row, items: JSON.parse(row.items) };
}
