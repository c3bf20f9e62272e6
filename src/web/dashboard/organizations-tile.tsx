/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useRef } from 'preact/hooks';
import type { LanState } from '../../domain/lan/lan-api';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { OrganizationPlate, StrengthFigure } from '../shared/figures';
import { useMessages } from '../shared/preferences';
import { useGridCapacity } from './use-grid-capacity';
import { usePaging } from './use-paging';

export function OrganizationsTile({ organizations }: Pick<LanState, 'organizations'>): ComponentChildren {
  const messages = useMessages(dashboardMessages);
  const maxTotal = Math.max(...organizations.map(({ strength }) => strength.total));
  const gridRef = useRef<HTMLUListElement>(null);
  const pageSize = useGridCapacity(gridRef) ?? Number.MAX_SAFE_INTEGER;
  const { pageIndex, pageCount } = usePaging(organizations.length, pageSize, true);
  const visibleOrganizations = organizations.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
  return (
    <section className="tile list-tile organizations">
      <h2 className="caption">
        {messages.organizations}
        {pageCount > 1 && ` ${pageIndex + 1}/${pageCount}`}
      </h2>
      {organizations.length === 0 && <p>{messages.noUnitsPresent}</p>}
      <ul ref={gridRef}>
        {visibleOrganizations.map(({ id, name, abbreviation, color, strength }) => (
          <li key={id} className="row">
            <OrganizationPlate abbreviation={abbreviation} color={color} />
            <div className="fill">
              <p className="row">
                <span className="fill label truncated">{name}</span>
                <StrengthFigure strength={strength} />
              </p>
              <div
                className="strength-bar"
                style={{ '--plate': color, width: `${(100 * strength.total) / maxTotal}%` }}
              />
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
