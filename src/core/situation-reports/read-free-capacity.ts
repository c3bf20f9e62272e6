import { situationTextMessages } from '../../i18n/situation-text-messages';
import type { DatabaseReader } from '../database/schema';
import { getEntryDetails } from '../logbook/entry-queries';

const CAPACITY_LABELS = Object.values(situationTextMessages).map(({ labels }) => labels.freeCapacity);
/** Skips the dash of the empty line, after which the value may have been typed. */
const CAPACITY_PATTERN = new RegExp(`^(?:${CAPACITY_LABELS.join('|')}):[ –]*(.*)$`, 'm');

/** The free capacity that the user typed into the latest version of the report at `seq`. */
export async function readFreeCapacity(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<string | null> {
  const { original, latest } = await getEntryDetails(reader, deploymentId, seq);
  return (CAPACITY_PATTERN.exec(latest.text) ?? CAPACITY_PATTERN.exec(original.text))?.[1]?.trim() || null;
}
