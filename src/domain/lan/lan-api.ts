import type { UnitSuggestion } from '../check-in/unit-suggestions';
import type { Deployment } from '../entities/deployment';
import type { Task } from '../entities/task';
import type { PresentStatus, Strength, Unit } from '../entities/unit';
import type { ErrorDescriptor } from '../errors/app-error';
import type { LocalizedText } from '../language';
import type { Organization } from '../organizations/organization';
import type { Region } from '../region/region';

// The wire format of the LAN API's unencrypted routes. No type here holds a contact, note, writer or log text.

export const LAN_PATHS = {
  dashboard: '/',
  terminal: '/terminal',
  desk: '/desk',
  state: '/api/state',
  units: '/api/units',
  board: '/api/board',
  terminalConfig: '/api/terminal-config',
  checkIn: '/api/checkin',
  commands: '/api/commands',
  queries: '/api/queries',
} as const;

export const LAN_HEADERS = {
  idempotencyKey: 'Idempotency-Key',
  serverTime: 'X-Server-Time',
  stationPin: 'X-Station-Pin',
  terminalId: 'X-Terminal-Id',
} as const;

export const TOKEN_PARAMETER = 't';
/** In the URL fragment, which a browser never sends. */
export const LINK_KEY_PARAMETER = 'k';

export interface LanStrength extends Strength {
  total: number;
}

export interface LanForceCount {
  strength: LanStrength;
  unit_count: number;
  vehicle_count: number;
  trailer_count: number;
}

export interface LanDeployment extends Pick<
  Deployment,
  'id' | 'name' | 'incident_number' | 'is_exercise' | 'started_at' | 'ended_at'
> {
  status: Deployment['status'] | 'transferred';
}

interface LanCategoryCount {
  id: string;
  /** Follows `unit_count`. */
  name: LocalizedText;
  unit_count: number;
  /** Vehicles, or persons for a crew on foot. */
  resource_count: number;
  resource_name: LocalizedText;
}

export interface LanRequest extends Pick<
  Task,
  'task_number' | 'destination' | 'required_category' | 'required_vehicle_type' | 'due_at'
> {
  missing_count: number;
}

export interface LanState extends LanForceCount {
  deployment: LanDeployment;
  /** Increases with each change to a unit, so a client requests `/api/units` only when the state has changed. */
  revision: number;
  statuses: Record<PresentStatus, LanForceCount>;
  available: LanForceCount;
  available_categories: LanCategoryCount[];
  /** Earliest `due_at` first. */
  requests: LanRequest[];
  deploy_warn_min: number;
  region: Region;
  overdue_unit_count: number;
  open_task_count: number;
  organizations: (Organization & LanForceCount)[];
}

export interface LanUnit extends Pick<
  Unit,
  | 'id'
  | 'unit_number'
  | 'callsign'
  | 'org_name'
  | 'org_abbreviation'
  | 'org_color'
  | 'vehicles'
  | 'status'
  | 'status_since'
  | 'deployed_since'
  | 'rest_until'
  | 'checked_in_at'
> {
  strength: LanStrength;
  is_available: boolean;
  is_overdue: boolean;
}

export interface LanUnitPage {
  units: LanUnit[];
  total_count: number;
}

/** The response also has `server_time`, which its ETag does not cover. */
export interface TerminalConfig {
  deployment_id: string;
  deployment: LanDeployment;
  organizations: Organization[];
  unit_suggestions: UnitSuggestion[];
}

export interface CheckInReceipt {
  id: string;
  unit_number: number;
}

interface LanErrorDescriptor extends ErrorDescriptor {
  /** In the language of the request's `Accept-Language`. */
  message: string;
}

export interface LanError extends LanErrorDescriptor {
  fields?: Record<string, LanErrorDescriptor>;
}
