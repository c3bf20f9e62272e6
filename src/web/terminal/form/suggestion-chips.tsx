/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useMemo } from 'preact/hooks';
import { matchSuggestions, type UnitSuggestion } from '../../../domain/check-in/unit-suggestions';
import { joinTextParts } from '../../../domain/join-text-parts';
import { formatVehicles, getUnitName } from '../../../domain/units/unit-labels';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { useMessages } from '../../shared/preferences';

interface SuggestionChipsProps {
  query: string;
  suggestions: readonly UnitSuggestion[];
  onSelect: (suggestion: UnitSuggestion, unitName: string) => void;
}

export function SuggestionChips({ query, suggestions, onSelect }: SuggestionChipsProps): ComponentChildren {
  const { suggestionSources } = useMessages(checkInFormMessages);
  const matches = useMemo(() => matchSuggestions(query, suggestions), [query, suggestions]);
  return (
    <div className="chips">
      {matches.map((suggestion) => {
        const { id, source, callsign, vehicles, org_name, home_station } = suggestion;
        const unitName = getUnitName({ callsign, vehicles, org_name: org_name ?? '' });
        const details = [
          suggestionSources[source],
          callsign && formatVehicles(vehicles.slice(0, 1)),
          home_station,
        ];
        return (
          <button
            key={id}
            type="button"
            className="suggestion"
            onClick={() => onSelect(suggestion, unitName)}
          >
            {unitName}
            <span className="detail">{joinTextParts(details)}</span>
          </button>
        );
      })}
    </div>
  );
}
