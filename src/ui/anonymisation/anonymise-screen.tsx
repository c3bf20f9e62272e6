import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import type { AnonymisationResult } from '../../core/anonymisation/anonymise-deployment';
import { previewAnonymisation } from '../../core/anonymisation/preview-anonymisation';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { useCoreQuery, useDeployment, useMessages, useRouteState } from '../application';
import { Button, EmptyState, ErrorBanner, ProgressBar, Screen, Tile } from '../components';
import { AnonymisationResultScreen } from './anonymisation-result-screen';
import { AnonymisationSteps } from './anonymisation-steps';

export function AnonymiseScreen(): ReactNode {
  const messages = useMessages(anonymisationMessages);
  const { deployment } = useDeployment();
  const isArchived = deployment.status === 'archived';
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useRouteState<AnonymisationResult | null>('result', null);
  const preview = useCoreQuery(
    ['anonymisation-preview', deployment.id],
    [],
    (reader) => previewAnonymisation(reader, deployment.id, { onProgress: setFraction }),
    { isEnabled: isArchived },
  );

  if (result) return <AnonymisationResultScreen result={result} />;
  if (preview.data) return <AnonymisationSteps preview={preview.data} onAnonymised={setResult} />;
  return (
    <Screen title={messages.title}>
      {!isArchived && (
        <EmptyState
          icon={Archive}
          title={messages.notArchivedTitle}
          action={<Button label={messages.openArchive} onPress={() => router.replace('/archive')} />}
        />
      )}
      {preview.error && <ErrorBanner error={preview.error} onRetry={preview.refetch} />}
      {isArchived && !preview.error && (
        <Tile caption={messages.searching}>
          <ProgressBar fraction={fraction} label={messages.searching} />
        </Tile>
      )}
    </Screen>
  );
}
