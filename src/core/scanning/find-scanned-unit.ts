import { toVehicles } from '../../domain/check-in/check-in-schema';
import type { Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { findOrganization } from '../../domain/organizations/match-organization';
import type { EebReport } from '../../domain/scanning/eeb-report';
import { getSheetKey, toScannedUnit } from '../../domain/scanning/scanned-unit';
import { findDuplicateUnit } from '../check-in/find-duplicate-unit';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listDeploymentOrganizations } from '../organizations/organization-queries';

/** The present unit that `report` describes: by plate or callsign, or else by the sheet it was checked in with. */
export async function findScannedUnit(
  reader: DatabaseReader,
  deploymentId: string,
  report: EebReport,
  language: Language,
): Promise<Unit | null> {
  const match = findOrganization(
    toScannedUnit(report).org_name ?? '',
    await listDeploymentOrganizations(reader, deploymentId, language),
  );
  const duplicateUnit = await findDuplicateUnit(reader, {
    id: '',
    deployment_id: deploymentId,
    org_id: match?.organization.id ?? '',
    callsign: report.callsign,
    vehicles: toVehicles(report.vehicles),
  });
  if (duplicateUnit) return duplicateUnit;
  const row = await reader
    .selectFrom('units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('status', '!=', 'checked_out')
    .where('sheet_key', '=', getSheetKey(report))
    .orderBy('unit_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toUnit(row) : null;
}
