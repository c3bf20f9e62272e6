import type * as z from 'zod';
import type { LanDeployment } from '../../domain/lan/lan-api';
import type { StationIdentity, StationQuery } from '../../domain/lan/station-api';
import type { Region } from '../../domain/region/region';
import type { ApiFailure, ApiResult } from '../shared/api-client';
import type { Store } from '../shared/use-store-state';
import type { CommandDraft, Delivery, QueueEntry } from './queue/queue-entry';
import type { PinPrompt } from './station-connection';
import type { StationNames } from './station-identity';

export interface StationState {
  deployment: LanDeployment | null;
  region: Region | null;
  identity: StationIdentity;
  failure: ApiFailure | null;
  pinPrompt: PinPrompt | null;
  /** This page's entries, also those for another deployment. */
  entries: QueueEntry[];
  /** False while an entry exists only in this tab's memory. */
  isQueuePersisted: boolean;
  /** This tab's latest deliveries, oldest first. They are never stored. */
  deliveries: Delivery[];
}

export type EntryChanges = Partial<Omit<CommandDraft, 'commandId'> & Pick<QueueEntry, 'confirmations'>>;

/** Resolves to false if it has to run again, as after a failed query. */
export type DataLoader = () => Promise<boolean>;

/**
 * Delivers each command exactly once. An entry is stored before its first attempt and removed only by the phone's
 * confirmation or by the operator, and the phone ignores a repeated `command_id`.
 */
export interface StationClient extends Store<StationState> {
  /** Returns the command's id. Requires `deployment`. */
  enqueueCommand(draft: CommandDraft): string;
  /** Sends a refused entry again, with the operator's changes or answers. */
  resubmitEntry(commandId: string, changes?: EntryChanges): void;
  discardEntry(commandId: string): void;
  /** Discards a command that the phone cannot have applied, or queues its revert under `label` and returns that id. */
  revertCommand(commandId: string, label: string): string | null;
  /** Returns the number of entries that were not queued yet. Throws `queue_file_invalid` or `desk_token_required`. */
  importEntries(fileText: string): number;
  submitPin(stationPin: string): void;
  setNames(names: StationNames): void;
  /** Never rejects. */
  sendQuery: <Schema extends z.ZodType, Result>(
    query: StationQuery<Schema, Result>,
    input: z.input<Schema>,
  ) => Promise<ApiResult<Result>>;
  /** Runs `loadData` in the next `synchronize` and after each change on the phone. Returns a function that removes it. */
  addDataLoader(loadData: DataLoader): () => void;
  /** Contacts the phone, sends the waiting entries in order and runs the data loaders. Calls must not overlap. */
  synchronize: () => Promise<ApiFailure | null>;
}
