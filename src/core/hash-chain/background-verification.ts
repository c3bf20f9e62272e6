import type { CoreContext } from '../context';
import { verifyAllChains } from './verify-chain';

/** Lets the first screen load its data before verification competes for the connection. */
const START_DELAY_MS = 750;

/** A service that verifies each database after its first unlock, and again after an interrupted run. */
export function createBackgroundVerification(): (context: CoreContext) => () => void {
  const verifiedFileNames = new Set<string>();
  return (context) => {
    if (verifiedFileNames.has(context.fileName)) return () => undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      verifyAllChains(context, { signal: controller.signal }).then(
        () => verifiedFileNames.add(context.fileName),
        () => undefined,
      );
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  };
}
