import { getAnnouncedUnit } from '../../core/announced-units/announced-unit-queries';
import { getLanguage, type CoreContext } from '../../core/context';
import { listOrganizations } from '../../core/organizations/organization-queries';
import { getUnit } from '../../core/units/get-unit';
import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import { applySuggestion } from '../../domain/check-in/form-prefill';
import type { UnitSuggestion } from '../../domain/check-in/unit-suggestions';
import { getUnitTitle } from '../identity/get-unit-title';
import { createCheckInDraft, type CheckInDraft } from './check-in-draft';

/** Unlike its suggestion, the announced unit itself also has the contact and the notes. */
export async function loadAnnouncedDraft(
  context: CoreContext,
  deploymentId: string,
  announcedUnitId: string,
  draft = createCheckInDraft(),
): Promise<CheckInDraft> {
  const unit = await getAnnouncedUnit(context.database, deploymentId, announcedUnitId);
  const organizations = await listOrganizations(context.database, getLanguage(context));
  return {
    ...draft,
    ...applySuggestion(draft, unit, organizations),
    origin: { kind: 'announced', announcedUnitId, unitName: getAnnouncedUnitName(unit) },
  };
}

export async function loadSuggestedDraft(
  context: CoreContext,
  deploymentId: string,
  suggestion: UnitSuggestion,
  draft: CheckInDraft,
): Promise<CheckInDraft> {
  if (suggestion.source === 'announced')
    return loadAnnouncedDraft(context, deploymentId, suggestion.id, draft);
  const organizations = await listOrganizations(context.database, getLanguage(context));
  return { ...draft, ...applySuggestion(draft, suggestion, organizations), origin: null };
}

/** The parking area, the availability and the fuel request belong to the earlier stay. */
export async function loadPreviousUnitDraft(
  context: CoreContext,
  deploymentId: string,
  previousUnitId: string,
): Promise<CheckInDraft> {
  const { parking_area, available_until, diesel_liters, petrol_liters, two_stroke_mix_liters, ...unit } =
    await getUnit(context.database, deploymentId, previousUnitId);
  const organizations = await listOrganizations(context.database, getLanguage(context));
  const org_name = organizations.find(({ id }) => id === unit.org_id)?.name ?? unit.org_name;
  return createCheckInDraft(
    { ...unit, org_name },
    { kind: 'previous', previousUnitId, unitName: getUnitTitle(unit) },
  );
}
