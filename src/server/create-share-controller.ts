import type { LockController } from '../core/lock/lock-controller';
import type { Ports } from '../core/ports/ports';
import type { LanPages } from '../domain/lan/lan-pages';

export type ShareController = object;

/** Not implemented: starts no server. */
export function createShareController(
  _ports: Ports,
  _lock: LockController,
  _lanPages: LanPages,
): ShareController {
  return {};
}
