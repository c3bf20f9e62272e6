import type { Ports } from '../ports/ports';
import type { LockController } from './lock-controller';

export function createLockController(_ports: Ports): LockController {
  throw new Error('createLockController is not implemented');
}
