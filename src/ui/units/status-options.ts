import { PRESENT_STATUSES, type PresentStatus } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { statusMessages } from '../../i18n/status-messages';
import { STATUS_ICONS, type IconComponent } from '../components';

export function listStatusOptions(
  language: Language,
): { value: PresentStatus; label: string; icon: IconComponent }[] {
  return PRESENT_STATUSES.map((value) => ({
    value,
    label: statusMessages[language][value],
    icon: STATUS_ICONS[value],
  }));
}
