/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { getGateAction, getGateUnitLabel, type GateTarget } from '../../../domain/gate/gate-actions';
import { joinTextParts } from '../../../domain/join-text-parts';
import { formatVehicles } from '../../../domain/units/unit-labels';
import { commonMessages } from '../../../i18n/common-messages';
import { gateMessages } from '../../../i18n/gate-messages';
import { formatDirections, formatUnitState, getTargetLabel } from '../gate-commands';
import { useGate } from '../use-gate';

const PAGE_SIZE = 20;

interface ResultListProps {
  targets: readonly GateTarget[];
  onSelect: (target: GateTarget) => void;
  onNewUnit: () => void;
}

function formatTargetDetail({ units, formation }: GateTarget): string {
  if (formation) return units.map(getGateUnitLabel).join(', ');
  const [{ callsign, vehicles, unit_type, home_station, org_name, ...unit }] = units;
  return joinTextParts([
    formatVehicles(vehicles.slice(callsign ? 0 : 1)),
    unit_type,
    home_station ?? org_name,
    unit.formation,
  ]);
}

function ResultRow({
  target,
  onSelect,
}: { target: GateTarget } & Pick<ResultListProps, 'onSelect'>): ComponentChildren {
  const { view, clock, language } = useGate();
  const action = getGateAction(target.units[0]);
  const actionLabel = gateMessages[language].actions[action];
  const label = getTargetLabel(target, language);
  return (
    <li className="tile search-result">
      <div>
        <h2>{label}</h2>
        <p className="detail">{formatTargetDetail(target)}</p>
        <p className="label">
          {action === 'depart'
            ? formatDirections(view, target, language)
            : formatUnitState(view, target.units[0], new Date(clock.getNowMs()), language)}
        </p>
      </div>
      <button
        className={action === 'checkOut' ? '' : 'primary'}
        aria-label={`${actionLabel}: ${label}`}
        onClick={() => onSelect(target)}
      >
        {actionLabel}
      </button>
    </li>
  );
}

export function ResultList({ targets, onSelect, onNewUnit }: ResultListProps): ComponentChildren {
  const { language } = useGate();
  const messages = gateMessages[language];
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <ul className="stack">
        {targets.slice(0, visibleCount).map((target) => (
          <ResultRow key={`${target.formation} ${target.units[0].id}`} target={target} onSelect={onSelect} />
        ))}
      </ul>
      <div className="tile fields">
        {targets.length === 0 && <p role="status">{messages.noResults}</p>}
        {targets.length > visibleCount && (
          <button onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
            {commonMessages[language].showMore(targets.length - visibleCount)}
          </button>
        )}
        <button onClick={onNewUnit}>{messages.checkInNewUnit}</button>
      </div>
    </>
  );
}
