import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { formatVehicles } from '../../domain/units/unit-labels';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';

export function describeAnnouncedUnit(
  unit: UnitRecord,
  language: Language,
): { title: string; subtitle: string } {
  const title = getAnnouncedUnitName(unit);
  const details = [
    formatVehicles(unit.vehicles),
    unit.unit_type,
    unit.org_name,
    unit.home_station,
    unit.formation,
    unit.expected_at &&
      announcedUnitMessages[language].expectedTime(formatDateTime(unit.expected_at, language)),
  ];
  return { title, subtitle: details.filter((detail) => detail && detail !== title).join(' · ') };
}
