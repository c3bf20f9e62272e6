import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { searchUnitSuggestions } from '../../core/check-in/list-unit-suggestions';
import type { UnitSuggestion } from '../../domain/check-in/unit-suggestions';
import { formatVehicles } from '../../domain/units/unit-labels';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { Chip, ChipStrip } from '../components';

const ICON_BY_SOURCE = { announced: CalendarClock, earlier: RotateCcw };

interface SuggestionStripProps {
  query: string;
  onSelect: (suggestion: UnitSuggestion) => void;
}

export function SuggestionStrip({ query, onSelect }: SuggestionStripProps): ReactNode {
  const { suggestionSources } = useMessages(checkInFormMessages);
  const deploymentId = useDeployment().deployment.id;
  const { data: suggestions = [] } = useCoreQuery(
    ['unit-suggestions', deploymentId, query],
    ['announced_units'],
    (reader) => searchUnitSuggestions(reader, deploymentId, query),
    { keepsPreviousData: true },
  );
  if (suggestions.length === 0) return null;
  return (
    <ChipStrip>
      {suggestions.map((suggestion) => {
        const { id, source, callsign, vehicles, home_station, org_name } = suggestion;
        const lines = [callsign, formatVehicles(vehicles.slice(0, 1)), home_station, org_name]
          .filter(Boolean)
          .slice(0, 2);
        return (
          <Chip
            key={id}
            icon={ICON_BY_SOURCE[source]}
            label={lines.join('\n')}
            accessibilityLabel={`${lines.join(' ')}, ${suggestionSources[source]}`}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ChipStrip>
  );
}
