/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { OPTIONAL_FIELDS } from '../../domain/check-in/form-values';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatTime } from '../../domain/time/format-time';
import { formatVehicles, getUnitLabel, getUnitName } from '../../domain/units/unit-labels';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { StrengthFigure } from '../shared/figures';
import { useMessages } from '../shared/preferences';
import type { ServerClock } from '../shared/server-clock';
import { describeEntry } from './describe-entry';
import type { QueueEntry } from './queue/queue-entry';

interface EntrySummaryProps {
  entry: QueueEntry & { unit_number?: number };
  clock: ServerClock;
  /** Lists every field, so that the entry can be passed on by radio or on paper. */
  isDetailed?: boolean;
}

export function EntrySummary({ entry, clock, isDetailed }: EntrySummaryProps): ComponentChildren {
  const { fields } = useMessages(checkInFormMessages);
  const unit = describeEntry(entry);
  const { unit_number } = entry;
  const arrivalTime = formatTime(clock.toServerTimestamp(entry.arrival.timeMs));
  return (
    <div>
      <p className="row">
        <span className="fill label">
          {unit_number ? getUnitLabel({ ...unit, unit_number }) : getUnitName(unit)}
        </span>
        <StrengthFigure strength={unit} />
      </p>
      <p className="detail">{joinTextParts([arrivalTime, unit.org, formatVehicles(unit.vehicles)])}</p>
      {OPTIONAL_FIELDS.filter((field) => isDetailed && unit[field] !== null).map((field) => (
        <p key={field} className="detail">{`${fields[field]}: ${unit[field]}`}</p>
      ))}
    </div>
  );
}
