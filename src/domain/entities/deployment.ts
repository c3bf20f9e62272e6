import type { Timestamp } from '../time/timestamp';

export interface DeploymentFields {
  name: string;
  incident_number: string | null;
  is_exercise: boolean;
  location_lat: number | null;
  location_lon: number | null;
  address: string | null;
  started_at: Timestamp;
  ended_at: Timestamp | null;
  status: 'active' | 'archived';
  predecessor_id: string | null;
  predecessor_master_hash: string | null;
  /** The highest numbers of the predecessor, which are not given out again. */
  unit_number_offset?: number | null;
  task_number_offset?: number | null;
}

export interface Deployment extends DeploymentFields {
  id: string;
  /** Derived from the log and not logged, as is `anonymised`. */
  master_hash: string | null;
  anonymised: boolean;
}
