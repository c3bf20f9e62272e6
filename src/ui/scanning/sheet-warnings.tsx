import type { ReactNode } from 'react';
import { scanMessages } from '../../i18n/scan-messages';
import { useDeployment, useMessages } from '../application';
import { Banner } from '../components';

export function SheetWarnings({
  isExercise,
  isTemplate,
}: {
  isExercise: boolean;
  isTemplate: boolean;
}): ReactNode {
  const messages = useMessages(scanMessages);
  const { deployment } = useDeployment();
  return (
    <>
      {isExercise && !deployment.is_exercise && (
        <Banner tone="warning" title={messages.exerciseTitle} message={messages.exerciseWarning} />
      )}
      {isTemplate && (
        <Banner tone="warning" title={messages.templateTitle} message={messages.templateWarning} />
      )}
    </>
  );
}
