import type * as z from 'zod';
import * as allCommands from './all-commands';

export const COMMANDS = allCommands;

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]['inputSchema']>;
