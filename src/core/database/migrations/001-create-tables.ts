// No table references `deployments`: a log must stay readable, as evidence, after rows were removed from the file.
export const CREATE_TABLES: readonly string[] = [
  `CREATE TABLE log_entries (
    deployment_id TEXT NOT NULL, seq INTEGER NOT NULL, id TEXT NOT NULL, ts TEXT NOT NULL,
    occurred_at TEXT NOT NULL, kind TEXT NOT NULL, corrects_id TEXT, writer_number INTEGER NOT NULL,
    content_hash TEXT NOT NULL, redactable_hash TEXT NOT NULL, personal_data_hash TEXT NOT NULL,
    prev_hash TEXT NOT NULL, hash TEXT NOT NULL, salt TEXT, subject TEXT NOT NULL, text TEXT NOT NULL,
    medium TEXT, control_mark TEXT, writer_role TEXT, event TEXT, redaction_proofs TEXT,
    PRIMARY KEY (deployment_id, seq)
  ) STRICT`,
  'CREATE INDEX log_entries_by_id ON log_entries (id)',
  'CREATE INDEX log_entries_by_kind ON log_entries (deployment_id, kind, seq)',
  'CREATE INDEX log_entries_by_writer ON log_entries (deployment_id, writer_number, seq)',
  'CREATE INDEX log_entries_by_corrected_entry ON log_entries (corrects_id) WHERE corrects_id IS NOT NULL',
  `CREATE TABLE log_personal_data (
    deployment_id TEXT NOT NULL, seq INTEGER NOT NULL, salt TEXT NOT NULL, writer_id TEXT NOT NULL,
    writer_name TEXT NOT NULL, sender TEXT, recipient TEXT, flagged_names TEXT, changes TEXT,
    PRIMARY KEY (deployment_id, seq)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX log_personal_data_by_writer ON log_personal_data (deployment_id, writer_id, seq)',

  `CREATE TABLE deployments (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, incident_number TEXT, is_exercise INTEGER NOT NULL,
    location_lat REAL, location_lon REAL, address TEXT, started_at TEXT NOT NULL, ended_at TEXT,
    status TEXT NOT NULL, predecessor_id TEXT, predecessor_master_hash TEXT, master_hash TEXT,
    anonymised INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE units (
    id TEXT PRIMARY KEY, deployment_id TEXT NOT NULL, unit_number INTEGER NOT NULL, status TEXT NOT NULL,
    leaders INTEGER NOT NULL, subleaders INTEGER NOT NULL, crew INTEGER NOT NULL,
    org_id TEXT NOT NULL, org_name TEXT NOT NULL, org_abbreviation TEXT NOT NULL, org_color TEXT NOT NULL,
    callsign TEXT, vehicles TEXT NOT NULL CHECK (json_type(vehicles) = 'array'), strength_since TEXT NOT NULL,
    prev_status TEXT, status_since TEXT NOT NULL, deployed_since TEXT, rest_until TEXT, task_id TEXT,
    checked_in_at TEXT NOT NULL, checked_out_at TEXT, voided_at TEXT,
    home_station TEXT, formation TEXT, parking_area TEXT,
    vegetarian_count INTEGER, vegan_count INTEGER, bed_count INTEGER,
    diesel_liters INTEGER, petrol_liters INTEGER, two_stroke_mix_liters INTEGER,
    idempotency_key TEXT, sheet_key TEXT, previous_unit_id TEXT, split_from_unit_id TEXT,
    contact_name TEXT, contact_phone TEXT, notes TEXT
  ) STRICT`,
  'CREATE INDEX units_by_number ON units (deployment_id, unit_number)',
  'CREATE INDEX units_by_status ON units (deployment_id, status, unit_number)',
  'CREATE INDEX units_by_idempotency_key ON units (deployment_id, idempotency_key) WHERE idempotency_key IS NOT NULL',
  `CREATE TABLE announced_units (
    id TEXT PRIMARY KEY, deployment_id TEXT NOT NULL, state TEXT NOT NULL, unit_id TEXT, expected_at TEXT,
    org_name TEXT, callsign TEXT, vehicles TEXT NOT NULL CHECK (json_type(vehicles) = 'array'),
    leaders INTEGER, subleaders INTEGER, crew INTEGER, home_station TEXT, formation TEXT,
    contact_name TEXT, contact_phone TEXT, notes TEXT
  ) STRICT`,
  'CREATE INDEX announced_units_by_state ON announced_units (deployment_id, state)',
  `CREATE TABLE tasks (
    id TEXT PRIMARY KEY, deployment_id TEXT NOT NULL, task_number INTEGER NOT NULL, priority TEXT NOT NULL,
    state TEXT NOT NULL, unit_ids TEXT NOT NULL CHECK (json_type(unit_ids) = 'array'), created_at TEXT NOT NULL,
    done_at TEXT, title TEXT NOT NULL, requester TEXT, destination TEXT, description TEXT
  ) STRICT`,
  'CREATE INDEX tasks_by_number ON tasks (deployment_id, task_number)',
  'CREATE INDEX tasks_by_state ON tasks (deployment_id, state, task_number)',
  `CREATE TABLE meal_plans (
    id TEXT PRIMARY KEY, deployment_id TEXT NOT NULL, title TEXT NOT NULL, persons INTEGER NOT NULL,
    vegetarian_count INTEGER NOT NULL, vegan_count INTEGER NOT NULL, meals INTEGER NOT NULL,
    saved_at TEXT NOT NULL, items TEXT NOT NULL CHECK (json_type(items) = 'array')
  ) STRICT`,

  `CREATE TABLE log_search (
    deployment_id TEXT NOT NULL, seq INTEGER NOT NULL, search_text TEXT NOT NULL, PRIMARY KEY (deployment_id, seq)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE log_entry_entities (
    deployment_id TEXT NOT NULL, entity_id TEXT NOT NULL, seq INTEGER NOT NULL,
    PRIMARY KEY (deployment_id, entity_id, seq)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE unit_keys (
    deployment_id TEXT NOT NULL, key TEXT NOT NULL, unit_id TEXT NOT NULL, PRIMARY KEY (deployment_id, key, unit_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX unit_keys_by_unit ON unit_keys (unit_id)',
  `CREATE TABLE unit_search (
    deployment_id TEXT NOT NULL, unit_id TEXT NOT NULL, search_text TEXT NOT NULL, PRIMARY KEY (deployment_id, unit_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE announced_unit_search (
    deployment_id TEXT NOT NULL, announced_unit_id TEXT NOT NULL, search_text TEXT NOT NULL,
    PRIMARY KEY (deployment_id, announced_unit_id)
  ) STRICT, WITHOUT ROWID`,

  'CREATE TABLE writer_profiles (id TEXT PRIMARY KEY, name TEXT NOT NULL, role TEXT, created_at TEXT NOT NULL) STRICT',
  `CREATE TABLE organizations (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, abbreviation TEXT NOT NULL, color TEXT NOT NULL
  ) STRICT`,
  'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  `CREATE TABLE activity_records (
    id TEXT PRIMARY KEY, ts TEXT NOT NULL, type TEXT NOT NULL, deployment_id TEXT,
    detail TEXT NOT NULL CHECK (json_type(detail) = 'object')
  ) STRICT`,

  `CREATE TABLE deployment_states (
    deployment_id TEXT PRIMARY KEY, transferred_at TEXT, pending_entry TEXT, verified_at TEXT,
    break_seq INTEGER, break_cause TEXT, inherited_break_seq INTEGER, inherited_break_cause TEXT
  ) STRICT`,
  'CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  `CREATE TABLE drafts (
    deployment_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (deployment_id, key)
  ) STRICT`,
];
