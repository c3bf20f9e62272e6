import type { Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { formatDateTime, formatDuration, formatTime } from '../../domain/time/format-time';
import { DAY_MS, type Timestamp } from '../../domain/time/timestamp';
import {
  getTimeInStatusMs,
  getUnitState,
  isInRestPeriod,
  isUnitOverdue,
} from '../../domain/units/unit-state';
import { unitListMessages } from '../../i18n/unit-list-messages';
import type { Tone } from '../../theme/surfaces';
import { useClockValue, useDeploymentClock, useLanguage, useSettings } from '../application';
import { STATUS_ICONS, type IconComponent } from '../components';

interface StateDisplay {
  label: string;
  icon: IconComponent;
  /** The time in the status, the end of a rest period, or the departure. */
  timeText: string;
  /** `alarm` for an overdue unit. */
  tone: Tone;
}

function describeState(unit: Unit, now: Date, deployWarnMin: number, language: Language): StateDisplay {
  const messages = unitListMessages[language];
  const state = getUnitState(unit, now);
  const formatNearTime = (time: Timestamp): string =>
    Math.abs(Date.parse(time) - now.getTime()) < DAY_MS ? formatTime(time) : formatDateTime(time, language);
  const display: StateDisplay = {
    label: messages.statusFilters[unit.voided_at ? 'voided' : state],
    icon: STATUS_ICONS[state],
    timeText: formatDuration(getTimeInStatusMs(unit, now)),
    tone: state === 'not_operational' ? 'warning' : 'neutral',
  };
  if (unit.checked_out_at)
    return { ...display, timeText: formatNearTime(unit.voided_at ?? unit.checked_out_at) };
  if (unit.rest_until && isInRestPeriod(unit, now))
    return { ...display, timeText: messages.until(formatNearTime(unit.rest_until)) };
  return isUnitOverdue(unit, now, deployWarnMin)
    ? { ...display, timeText: messages.overdue(display.timeText), tone: 'alarm' }
    : display;
}

/** Re-renders the caller whenever the clock changes a text, so call it in a leaf component. */
export function useStateDisplay(unit: Unit): StateDisplay {
  const language = useLanguage();
  const { deploy_warn_min } = useSettings();
  const getNow = useDeploymentClock();
  const getDisplay = (): StateDisplay => describeState(unit, getNow(), deploy_warn_min, language);
  useClockValue(() => {
    const { label, timeText } = getDisplay();
    return label + timeText;
  });
  return getDisplay();
}
