import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { findCommandReceipt } from '../commands/command-receipts';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';
import { getUnits } from '../units/get-unit';

interface RestrictionScope {
  reader: DatabaseReader;
  deploymentId: string;
  /** Identifies the station and its operator. */
  writerId: string;
}

type Restriction = (input: Record<string, unknown>, scope: RestrictionScope) => Promise<void>;

const unitListSchema = z.object({ unit_ids: z.array(z.string()).default([]) });
const seqListSchema = z.object({ seqs: z.array(z.int()) });

export function createAccessError(message: string): AppError {
  return new AppError('access_denied', message);
}

async function listLastCommandSeqs({ reader, deploymentId, writerId }: RestrictionScope): Promise<number[]> {
  const lastEntry = await reader
    .selectFrom('log_entries')
    .select('event')
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', (eb) =>
      eb
        .selectFrom('log_personal_data')
        .select(({ fn }) => fn.max('seq').as('seq'))
        .where('deployment_id', '=', deploymentId)
        .where('writer_id', '=', writerId),
    )
    .executeTakeFirst();
  const commandId = parseEvent(lastEntry?.event ?? null)?.command_id;
  return (commandId && (await findCommandReceipt(reader, commandId))?.seqs) || [];
}

/** By command name, what a station may not do with a command of its level. */
export const STATION_RESTRICTIONS: Partial<Record<string, Restriction>> = {
  async createTask(input) {
    const { unit_ids } = parseInput(unitListSchema, input);
    if (unit_ids.length > 0) throw createAccessError(`Expected no unit_ids, got ${unit_ids.length}`);
  },
  async dispatchUnits(input, { reader, deploymentId }) {
    const units = await getUnits(reader, deploymentId, parseInput(unitListSchema, input).unit_ids);
    for (const { unit_number, reserved_task_id, task_id } of units) {
      if (reserved_task_id === input.task_id || task_id === input.task_id) continue;
      throw new AppError(
        'reservation_required',
        `unit_number=${unit_number} has reserved_task_id=${reserved_task_id}`,
        { parameters: { unit_number } },
      );
    }
  },
  async revertEntries(input, scope) {
    const { seqs } = parseInput(seqListSchema, input);
    const lastSeqs = await listLastCommandSeqs(scope);
    if (!seqs.every((seq) => lastSeqs.includes(seq)))
      throw new AppError('last_command_required', `Expected seqs=${lastSeqs.join()}, got ${seqs.join()}`);
  },
};
