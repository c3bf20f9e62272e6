import { mapLanguages, type Language } from '../language';
import { memoizeByText } from '../memoize-by-text';
import { findOrganization } from '../organizations/match-organization';
import { listSeededOrganizations } from '../organizations/organization';

interface StationFields {
  org?: string;
  home_station: string;
}

function createSplitter(language: Language): (text: string) => StationFields {
  const organizations = listSeededOrganizations(language);
  return memoizeByText((text) => {
    const match = findOrganization(text, organizations);
    const location = match?.homeStation ?? '';
    return { org: match?.organization.name, home_station: /\p{L}/u.test(location) ? location : text };
  });
}

const SPLITTER_BY_LANGUAGE = mapLanguages(createSplitter);

/** The organization that starts a station's name, and the location after it: "FF Nordheim". */
export function splitStationName(text: string, language: Language): StationFields {
  return SPLITTER_BY_LANGUAGE[language](text);
}
