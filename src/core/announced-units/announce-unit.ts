import { announcementSchema, type AnnouncementInput } from '../../domain/announced-units/announcement-schema';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { getLanguage, type CoreContext } from '../context';
import { announceUnits } from './announcement-commands';
import { findKnownUnits } from './find-known-units';

const ERROR_CODE_BY_STATE = { expected: 'announced_unit_duplicate', present: 'duplicate_unit' } as const;

/** Announces one typed unit. Refuses a unit that is already expected or present. */
export async function announceUnit(
  context: CoreContext,
  deploymentId: string,
  input: AnnouncementInput,
): Promise<void> {
  const announcement = parseInput(announcementSchema, input);
  const [state] = (
    await findKnownUnits(context.database, deploymentId, [announcement], getLanguage(context))
  ).values();
  if (state) throw new AppError(ERROR_CODE_BY_STATE[state], `Unit is already ${state}`);
  await announceUnits(context, deploymentId, [announcement]);
}
