import { memo, type ReactNode } from 'react';
import {
  listDestinationContacts,
  listDestinationForces,
  type DestinationContacts,
} from '../../core/dashboard/destination-queries';
import { selectReportedDestinations } from '../../core/situation-reports/dispatch-lines';
import { joinTextParts } from '../../domain/join-text-parts';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import { IncrementalList, ListRow, PhoneLink, Text, Tile } from '../components';

const INITIAL_ROW_COUNT = 4;

/** The contacts that a shared report lists. Empty while they load. */
export function useDestinationContacts(): DestinationContacts[] {
  const { id } = useDeployment().deployment;
  const query = useCoreQuery(['destination-contacts', id], ['units', 'tasks'], async (reader) =>
    listDestinationContacts(reader, id, selectReportedDestinations(await listDestinationForces(reader, id))),
  );
  return query.data ?? [];
}

export const DestinationContactRows = memo(function DestinationContactRows({
  contacts,
}: {
  contacts: DestinationContacts[];
}): ReactNode {
  const language = useLanguage();
  if (contacts.length === 0) return null;
  return (
    <>
      <Tile caption={situationTextMessages[language].contacts} isCompact>
        <Text variant="detail" color="secondaryText">
          {situationReportMessages[language].contactsHint}
        </Text>
      </Tile>
      <IncrementalList
        items={contacts.flatMap(({ name, units }) => units.map((unit) => ({ name, unit })))}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={({ name, unit }) => (
          <ListRow
            key={unit.id}
            title={joinTextParts([name, unit.contact_phone])}
            subtitle={getUnitLabel(unit)}
            action={<PhoneLink phone={unit.contact_phone} isCompact />}
          />
        )}
      />
    </>
  );
});
