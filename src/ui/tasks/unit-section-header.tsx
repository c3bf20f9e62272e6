import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { formatStrength, sumStrengths } from '../../domain/units/strength';
import { taskMessages } from '../../i18n/task-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useLanguage } from '../application';
import { SectionHeader } from '../components';

/** Example: `2 units · 0/2/13/15`. */
export function UnitSectionHeader({ units }: { units: readonly Unit[] }): ReactNode {
  const language = useLanguage();
  const summary = `${unitListMessages[language].unitCount(units.length)} · ${formatStrength(sumStrengths(units))}`;
  return <SectionHeader title={units.length > 0 ? summary : taskMessages[language].units} />;
}
