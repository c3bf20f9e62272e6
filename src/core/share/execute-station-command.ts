import type { CommandReceipt } from '../../domain/commands/command-request';
import { createFieldError } from '../../domain/input/parse-input';
import { hasAccess, type StationCommand, type StationLevel } from '../../domain/lan/station-api';
import { shareMessages } from '../../i18n/share-messages';
import { findCommandReceipt } from '../commands/command-receipts';
import { COMMANDS, type CommandInput, type CommandName } from '../commands/command-registry';
import { executeCommand } from '../commands/execute-command';
import { getLanguage, type CoreContext } from '../context';
import { resolveReferences } from './resolve-references';
import { createAccessError, STATION_RESTRICTIONS } from './station-restrictions';

const WRITER_ID_LENGTH = 32;

function isCommandName(name: string): name is CommandName {
  // `Object.hasOwn` would accept the `__esModule` marker of the bundled module.
  return Object.keys(COMMANDS).includes(name);
}

/** `executeCommand` within a station's rights, with its operator as the writer. Calls must not overlap. */
export async function executeStationCommand(
  context: CoreContext,
  level: StationLevel,
  { command_name, station, ...command }: StationCommand,
): Promise<CommandReceipt> {
  const { database: reader, ports } = context;
  if (!isCommandName(command_name)) throw createFieldError('command_name', 'value_invalid');
  const { accessLevel } = COMMANDS[command_name];
  if (!hasAccess(level, accessLevel))
    throw createAccessError(`command_name=${command_name} requires accessLevel=${accessLevel}, got ${level}`);
  // A restriction depends on the current rows, which the first execution has changed.
  const loggedReceipt = await findCommandReceipt(reader, command.command_id);
  if (loggedReceipt) return loggedReceipt;

  // A check-in that 0.2.0 queued names no operator. As in `POST /api/checkin`, the phone's writer logs it.
  if (!station.operator_name && command_name !== 'checkInUnit')
    throw createFieldError('station.operator_name', 'value_required');
  const role = station.name ?? shareMessages[getLanguage(context)].pages[level];
  const writerId = ports.cryptoProvider
    .computeSha256(`${level} ${station.id} ${station.operator_name}`)
    .slice(0, WRITER_ID_LENGTH);
  const input = await resolveReferences(reader, command.deployment_id, command.input);
  // The reverted command changed nothing, which the station could not know when it queued the revert.
  if (input.reverted_command_id && (input.seqs as number[]).length === 0) return { seqs: [], entity_ids: [] };
  await STATION_RESTRICTIONS[command_name]?.(input, {
    reader,
    deploymentId: command.deployment_id,
    writerId,
  });
  return executeCommand(context, {
    ...command,
    command_name,
    input: { ...input, station_name: role } as CommandInput<CommandName>,
    writer: station.operator_name ? { id: writerId, name: station.operator_name, role } : undefined,
  });
}
