/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { LanUnit } from '../../domain/lan/lan-api';
import { formatDuration, formatTime } from '../../domain/time/format-time';
import { formatVehicles, getUnitName } from '../../domain/units/unit-labels';
import { getTimeInStatusMs } from '../../domain/units/unit-state';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { OrganizationPlate, StrengthFigure } from '../shared/figures';
import { useMessages } from '../shared/preferences';
import type { ServerClock } from '../shared/server-clock';
import { useClockValue } from '../shared/use-clock-value';
import { STATUS_APPEARANCES, useStatusLabels, type StatusKey } from './status-filter';

function getStatusKey({ status, is_available, is_overdue }: LanUnit): StatusKey {
  if (is_overdue) return 'overdue';
  return is_available ? 'available' : (status as StatusKey);
}

/** Truncates before the last word, because the number at the end distinguishes the callsigns of one town. */
function UnitName({ name }: { name: string }): ComponentChildren {
  const suffix = /( \S{1,12})?$/.exec(name)?.[0] ?? '';
  return (
    <span className="fill label unit-name">
      <span className="truncated">{name.slice(0, name.length - suffix.length)}</span>
      {suffix}
    </span>
  );
}

export function UnitRow({ unit, clock }: { unit: LanUnit; clock: ServerClock }): ComponentChildren {
  const messages = useMessages(lanPageMessages);
  const statusKey = getStatusKey(unit);
  const { Icon, tone } = STATUS_APPEARANCES[statusKey];
  const timeInStatus = useClockValue(clock, (nowMs) =>
    formatDuration(getTimeInStatusMs(unit, new Date(nowMs))),
  );
  const restUntil = statusKey === 'resting' && unit.rest_until;
  return (
    <li className="unit">
      <OrganizationPlate abbreviation={unit.org_abbreviation} color={unit.org_color} />
      <div className="fill">
        <p className="row">
          <UnitName name={getUnitName(unit)} />
          <span className={`badge ${tone}`}>
            <Icon />
            {useStatusLabels()[statusKey]}
          </span>
        </p>
        <p className="row detail">
          <StrengthFigure strength={unit.strength} />
          <span className="fill truncated">{`#${unit.unit_number} · ${(unit.callsign && formatVehicles(unit.vehicles)) || unit.org_name}`}</span>
          <span className="label">
            {restUntil ? messages.restUntil(formatTime(restUntil)) : timeInStatus}
          </span>
        </p>
      </div>
    </li>
  );
}
