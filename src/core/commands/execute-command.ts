import { bytesToHex } from '@noble/hashes/utils.js';
import { COMMAND_ID_PATTERN, type CommandReceipt } from '../../domain/commands/command-request';
import { createFieldError, parseInput } from '../../domain/input/parse-input';
import type { ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import { reconcileDeploymentStart } from '../deployments/deployment-commands';
import type { EntryAuthor } from '../hash-chain/append-log-entry';
import { findCommandReceipt, toCommandReceipt, type CommandEntry } from './command-receipts';
import { COMMANDS, type CommandInput, type CommandName } from './command-registry';
import { runCommandTransaction } from './command-transaction';
import type { CommandDefinition } from './define-command';

const COMMAND_ID_BYTE_COUNT = 16;

interface RequestOptions {
  /** 32 hex digits; random by default. A logged id returns its first receipt and writes nothing. */
  command_id?: string;
  /** Required by a command with the scope `deployment`. */
  deployment_id?: string;
  /** Defaults to the device's active writer. */
  writer?: EntryAuthor;
  /** The last `seq` that the caller had seen when it began an edit. */
  base_seq?: number;
  /** The answers to earlier `confirmation_required` errors, from `formatConfirmation`. */
  confirmations?: readonly string[];
}

interface CommandRequest<Name extends CommandName> extends RequestOptions {
  command_name: Name;
  input: CommandInput<Name>;
}

/** The only way to change a deployment, apart from restore, merge and anonymisation. */
export async function executeCommand<Name extends CommandName>(
  context: CoreContext,
  request: CommandRequest<Name>,
  progress?: ProgressOptions,
): Promise<CommandReceipt> {
  const { command_id, deployment_id, writer, base_seq, confirmations } = request;
  const definition: CommandDefinition = COMMANDS[request.command_name];
  if (command_id !== undefined && !COMMAND_ID_PATTERN.test(command_id))
    throw createFieldError('command_id', 'value_invalid');
  const commandId =
    command_id ?? bytesToHex(context.ports.cryptoProvider.createRandomBytes(COMMAND_ID_BYTE_COUNT));
  const entries: CommandEntry[] = [];
  const onEntry = (entry: CommandEntry): void => void entries.push(entry);
  const options = { commandId, writer, baseSeq: base_seq, confirmations, progress, onEntry };

  return runCommandTransaction(context, options, async (deviceScope) => {
    const loggedReceipt = command_id && (await findCommandReceipt(deviceScope.transaction, command_id));
    if (loggedReceipt) return loggedReceipt;
    if (definition.scope === 'device') {
      await definition.handleCommand(deviceScope, parseInput(definition.inputSchema, request.input));
    } else {
      if (!deployment_id) throw createFieldError('deployment_id', 'value_required');
      const { scope, deployment } = await deviceScope.openScope(deployment_id);
      const input = parseInput(definition.inputSchema, request.input);
      await definition.handleCommand(scope, input, deployment);
      // After the handler, so that a time which the command refuses causes no question.
      if (entries.length > 0) await reconcileDeploymentStart(scope, Object(input), deployment, !writer);
    }
    return toCommandReceipt(entries);
  });
}

export type CommandExecutor = <Name extends CommandName>(
  commandName: Name,
  input: CommandInput<Name>,
  options?: RequestOptions & { progress?: ProgressOptions },
) => Promise<CommandReceipt>;

/** `executeCommand` with `deploymentId` as the default `deployment_id`. */
export function createCommandExecutor(context: CoreContext, deploymentId?: string): CommandExecutor {
  return (command_name, input, { progress, ...options } = {}) =>
    executeCommand(context, { deployment_id: deploymentId, ...options, command_name, input }, progress);
}
