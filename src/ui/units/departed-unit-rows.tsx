import { router } from 'expo-router';
import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { formatDateTime } from '../../domain/time/format-time';
import { historyMessages } from '../../i18n/history-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useDeployment, useLanguage } from '../application';
import { Banner, ListRow } from '../components';
import { openFact } from '../history/open-fact';
import { RevertRow } from '../history/revert-row';
import { getUnitTitle } from '../identity/get-unit-title';

/** The revert and correction actions for a unit that was checked out, joined into another or voided. */
export function DepartedUnitRows({ detail }: { detail: UnitDetail }): ReactNode {
  const { unit, history, relatedUnits, voidingSeq } = detail;
  const language = useLanguage();
  const messages = historyMessages[language];
  const { isReadOnly } = useDeployment();
  const toastMessage = messages.unitRestored(getUnitTitle(unit));
  const unit_ids = [unit.id];
  if (unit.voided_at)
    return (
      <>
        <Banner
          tone="warning"
          message={unitDetailMessages[language].voided(formatDateTime(unit.voided_at, language))}
        />
        {!isReadOnly && !!voidingSeq && (
          <RevertRow
            title={messages.revertVoiding}
            input={{ seqs: [voidingSeq], unit_ids }}
            toastMessage={toastMessage}
          />
        )}
      </>
    );
  const { departure, facts } = history;
  const joinedUnit = relatedUnits.find(({ id }) => id === departure?.value.other_unit_id);
  // A gate and the leader can both have checked the unit out.
  const seqs = facts.filter(({ attribute }) => attribute === 'departure').map(({ seq }) => seq);
  return (
    <>
      {joinedUnit && (
        <ListRow
          icon={Merge}
          title={messages.joinedWith(getUnitTitle(joinedUnit))}
          onPress={() => router.push(`/unit/${joinedUnit.id}`)}
        />
      )}
      {!isReadOnly && departure && (
        <>
          <RevertRow
            title={joinedUnit ? messages.revertJoin : messages.revertCheckout}
            subtitle={joinedUnit ? undefined : messages.revertCheckoutHint}
            input={{ seqs, unit_ids, attribute: 'departure' }}
            toastMessage={toastMessage}
          />
          {!joinedUnit && (
            <ListRow
              icon={ClockArrowDown}
              title={messages.correctDeparture}
              onPress={() => openFact(unit.id, departure)}
            />
          )}
        </>
      )}
    </>
  );
}
