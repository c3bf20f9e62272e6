/** @jsxImportSource preact */
import { ChevronLeft, ChevronRight, Repeat } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import type { UnitsQuery } from '../../domain/lan/request-schemas';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { lanPageMessages } from '../../i18n/lan-page-messages';
import { useMessages } from '../shared/preferences';
import type { ServerClock } from '../shared/server-clock';
import { DEFAULT_PAGE_SIZE, type DashboardData } from './dashboard-client';
import { StatusFilter } from './status-filter';
import { UnitRow } from './unit-row';
import { useGridCapacity } from './use-grid-capacity';
import { usePaging } from './use-paging';

interface UnitsPanelProps {
  data: DashboardData;
  clock: ServerClock;
  onQueryChange: (query: UnitsQuery) => void;
}

export function UnitsPanel({
  data: { summary, unitPage, unitsQuery },
  clock,
  onQueryChange,
}: UnitsPanelProps): ComponentChildren {
  const messages = useMessages(lanPageMessages);
  const { units: unitsLabel, noUnitsPresent } = useMessages(dashboardMessages);
  const gridRef = useRef<HTMLUListElement>(null);
  const capacity = useGridCapacity(gridRef);
  const limit = capacity ?? DEFAULT_PAGE_SIZE;
  const [status, setStatus] = useState<UnitsQuery['status']>();
  const [isAutomatic, setIsAutomatic] = useState(true);
  const { units, total_count } = unitPage;
  const { pageIndex, pageCount, setPageIndex } = usePaging(
    total_count,
    limit,
    isAutomatic && capacity !== null,
  );
  useEffect(
    () => onQueryChange({ offset: pageIndex * limit, limit, status }),
    [onQueryChange, pageIndex, limit, status],
  );

  function selectStatus(nextStatus: UnitsQuery['status']): void {
    setStatus(nextStatus);
    setPageIndex(0);
  }

  return (
    <section className="stack units-panel" aria-label={unitsLabel}>
      <StatusFilter summary={summary} status={status} onChange={selectStatus} />
      {pageCount > 1 && (
        <div className="pager">
          <span className="fill label">
            {messages.pageRange(unitsQuery.offset + 1, unitsQuery.offset + units.length, total_count)}
          </span>
          {capacity !== null && (
            <button aria-pressed={isAutomatic} onClick={() => setIsAutomatic(!isAutomatic)}>
              <Repeat />
              {messages.autoPaging}
            </button>
          )}
          <button aria-label={messages.previousPage} onClick={() => setPageIndex(pageIndex - 1)}>
            <ChevronLeft />
          </button>
          <button aria-label={messages.nextPage} onClick={() => setPageIndex(pageIndex + 1)}>
            <ChevronRight />
          </button>
        </div>
      )}
      {total_count === 0 && <p className="tile">{status ? messages.noMatchingUnits : noUnitsPresent}</p>}
      <ul ref={gridRef} className="units">
        {units.map((unit) => (
          <UnitRow key={unit.id} unit={unit} clock={clock} />
        ))}
      </ul>
    </section>
  );
}
