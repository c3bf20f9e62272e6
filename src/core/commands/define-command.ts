import type * as z from 'zod';
import type { AccessLevel } from '../../domain/commands/command-request';
import type { Deployment } from '../../domain/entities/deployment';
import type { CommandScope, DeviceCommandScope } from './command-transaction';

/** A handler's result is ignored: the receipt is derived from the entries that it appends. */
export type CommandDefinition<Schema extends z.ZodType = z.ZodType> = {
  inputSchema: Schema;
  /** The lowest level that may execute the command. */
  accessLevel: AccessLevel;
} & (
  | {
      scope: 'deployment';
      /** Runs after the seal check. `deployment` is as it was before the command. */
      handleCommand(scope: CommandScope, input: z.output<Schema>, deployment: Deployment): Promise<unknown>;
    }
  | {
      scope: 'device';
      handleCommand(scope: DeviceCommandScope, input: z.output<Schema>): Promise<unknown>;
    }
);

export function defineCommand<Schema extends z.ZodType>(
  definition: CommandDefinition<Schema>,
): CommandDefinition<Schema> {
  return definition;
}
