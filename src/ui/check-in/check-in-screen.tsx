import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { checkInMessages } from '../../i18n/check-in-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { QueryScreen } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { createCheckInDraft } from './check-in-draft';
import { CheckInFormView } from './check-in-form-view';
import { useConvoyValues } from './convoy-parameters';
import { loadAnnouncedDraft, loadPreviousUnitDraft } from './load-check-in-draft';

type CheckInParameters = {
  announcedUnitId?: string;
  previousUnitId?: string;
  /** A scan's values arrive as a stored draft, which keeps them out of the route. */
  source?: 'scan';
};

export function CheckInScreen(): ReactNode {
  const { title } = useMessages(checkInMessages);
  const { announcedUnitId, previousUnitId, source } = useLocalSearchParams<CheckInParameters>();
  const { deployment, isReadOnly } = useDeployment();
  const convoyValues = useConvoyValues();
  const unitId = announcedUnitId ?? previousUnitId;
  const loadDraft = announcedUnitId ? loadAnnouncedDraft : loadPreviousUnitDraft;
  const prefillQuery = useCoreQuery(
    ['check-in-prefill', unitId],
    [],
    (_, context) => loadDraft(context, deployment.id, unitId ?? ''),
    {
      isEnabled: unitId !== undefined,
    },
  );
  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  if (!unitId)
    return (
      <CheckInFormView
        key={source}
        defaultValues={{ ...createCheckInDraft(), ...convoyValues }}
        sourceName={source ?? 'manual'}
      />
    );
  return (
    <QueryScreen title={title} query={prefillQuery}>
      {(draft) => <CheckInFormView key={unitId} defaultValues={draft} sourceName={unitId} />}
    </QueryScreen>
  );
}
