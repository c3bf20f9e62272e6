import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { findCommandReceipt } from '../commands/command-receipts';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';

interface RestrictionScope {
  reader: DatabaseReader;
  deploymentId: string;
  /** Identifies the station and its operator. */
  writerId: string;
}

type Restriction = (input: Record<string, unknown>, scope: RestrictionScope) => Promise<void>;

const idListSchema = z.array(z.string()).default([]);
const unitListsSchema = z.object({ unit_ids: idListSchema, reserved_unit_ids: idListSchema });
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
    const unitCount = Object.values(parseInput(unitListsSchema, input)).flat().length;
    if (unitCount > 0) throw createAccessError(`Expected no unit_ids or reserved_unit_ids, got ${unitCount}`);
  },
  async releaseUnits({ rest_period_min }) {
    if (rest_period_min) throw createAccessError('Expected no rest_period_min');
  },
  async revertEntries(input, scope) {
    const { seqs } = parseInput(seqListSchema, input);
    const lastSeqs = await listLastCommandSeqs(scope);
    if (!seqs.every((seq) => lastSeqs.includes(seq)))
      throw new AppError('last_command_required', `Expected seqs=${lastSeqs.join()}, got ${seqs.join()}`);
  },
};
