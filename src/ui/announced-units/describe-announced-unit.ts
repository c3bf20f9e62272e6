import {
  getAnnouncedUnitName,
  type IdentifyingFields,
} from '../../domain/announced-units/announced-unit-identity';
import type { AnnouncedUnitFields } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { formatVehicles } from '../../domain/units/unit-labels';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';

type DescribedUnit = IdentifyingFields &
  Pick<AnnouncedUnitFields, 'home_station' | 'formation' | 'expected_at'>;

export function describeAnnouncedUnit(
  unit: DescribedUnit,
  language: Language,
): { title: string; subtitle: string } {
  const title = getAnnouncedUnitName(unit);
  const details = [
    formatVehicles(unit.vehicles),
    unit.org_name,
    unit.home_station,
    unit.formation,
    unit.expected_at &&
      announcedUnitMessages[language].expectedTime(formatDateTime(unit.expected_at, language)),
  ];
  return { title, subtitle: details.filter((detail) => detail && detail !== title).join(' · ') };
}
