/** @jsxImportSource preact */
import { Bookmark, ClockAlert } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { boardMessages } from '../../i18n/board-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { StrengthFigure } from '../shared/figures';
import { usePreferences } from '../shared/preferences';
import type { BoardRow } from './board-row';

const ELEMENTS_BY_LEVEL = ['h2', 'h3', 'p'] as const;
const CALLSIGN_PATTERN = /^(\p{L}+ )(\p{L}.*)( \S*\d\S*)$/u;
const NUMBERED_NAME_PATTERN = /^()(.+?)((?: \S{1,3})? \S{0,6}\d\S{0,6})$/;

/**
 * A narrow column first hides a callsign's first word, which only repeats the organization. It then truncates before
 * the final number, which distinguishes the callsigns of one town.
 */
function RowName({ name, organization }: BoardRow): ComponentChildren {
  const [, prefix, stem = name, suffix] =
    (organization && CALLSIGN_PATTERN.exec(name)) ?? NUMBERED_NAME_PATTERN.exec(name) ?? [];
  return (
    <span className="row-name" title={name}>
      {prefix && (
        <span className="optional-text name-prefix">
          <span>{prefix}</span>
        </span>
      )}
      <span className="name-stem">{stem}</span>
      {suffix}
    </span>
  );
}

export function RowView({ row }: { row: BoardRow }): ComponentChildren {
  const { language } = usePreferences();
  const { level, organization, detail, value, strength, isAlarm, isReserved, isContinuation } = row;
  const Element = ELEMENTS_BY_LEVEL[level];
  return (
    <Element className={`board-row ${isAlarm ? 'alarm' : ''}`}>
      {organization && (
        <span className="organization" style={{ '--organization-color': organization.color }}>
          {organization.abbreviation}
        </span>
      )}
      {isContinuation && '…'}
      <RowName {...row} />
      <span className="optional-text row-detail">{detail && <span>{detail}</span>}</span>
      {isReserved && <Bookmark role="img" aria-label={unitStateMessages[language].reserved} />}
      {isAlarm && <ClockAlert role="img" aria-label={boardMessages[language].overdue} />}
      {value && <span className="row-value">{value}</span>}
      {strength && <StrengthFigure strength={strength} />}
    </Element>
  );
}
