function addColumns(table: string, columnDefinitions: readonly string[]): string[] {
  return columnDefinitions.map((definition) => `ALTER TABLE ${table} ADD COLUMN ${definition}`);
}

export const ADD_DISPATCH_AND_RELATIONS: readonly string[] = [
  ...addColumns('units', [
    'unit_type TEXT',
    'available_until TEXT',
    'request_number TEXT',
    'reserved_task_id TEXT',
    'status_reason TEXT',
    'relieved_at TEXT',
  ]),
  'CREATE INDEX units_by_previous_unit ON units (previous_unit_id) WHERE previous_unit_id IS NOT NULL',
  'CREATE INDEX units_by_reservation ON units (deployment_id, unit_number) WHERE reserved_task_id IS NOT NULL',
  ...addColumns('deployments', ['unit_number_offset INTEGER', 'task_number_offset INTEGER']),
  ...addColumns('announced_units', [
    'list_id TEXT',
    'unit_type TEXT',
    'available_until TEXT',
    'request_number TEXT',
    'parking_area TEXT',
    'vegetarian_count INTEGER',
    'vegan_count INTEGER',
  ]),
  ...addColumns('tasks', [
    'due_at TEXT',
    'required_count INTEGER',
    'required_category TEXT',
    'required_vehicle_type TEXT',
    'planned_end_at TEXT',
    'reporting_contact TEXT',
    'radio_channel TEXT',
    'dispatched_unit_ids TEXT',
    'rest_period_min INTEGER',
  ]),
  ...addColumns('meal_plans', ['voided_at TEXT']),

  ...addColumns('unit_keys', ['resource_count INTEGER']),
  ...addColumns('log_search', ['designator_keys TEXT']),
  `CREATE TABLE open_entries (
    deployment_id TEXT NOT NULL, original_seq INTEGER NOT NULL, seq INTEGER NOT NULL,
    PRIMARY KEY (deployment_id, original_seq)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE log_relations (
    relation_type TEXT NOT NULL, target TEXT NOT NULL, deployment_id TEXT NOT NULL, seq INTEGER NOT NULL,
    PRIMARY KEY (relation_type, target, deployment_id, seq)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE live_backups (
    deployment_id TEXT NOT NULL, station_id TEXT NOT NULL, station_name TEXT, status TEXT NOT NULL,
    stream_id TEXT NOT NULL, confirmed_seq INTEGER NOT NULL, confirmed_at TEXT, PRIMARY KEY (deployment_id, station_id)
  ) STRICT, WITHOUT ROWID`,
];
