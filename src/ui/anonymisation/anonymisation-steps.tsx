import type { ReactNode } from 'react';
import { anonymiseDeployment, type AnonymisationResult } from '../../core/anonymisation/anonymise-deployment';
import {
  EMPTY_SELECTION,
  listSelectedTerms,
  type AnonymisationPreview,
} from '../../domain/anonymisation/term-selection';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { useCoreContext, useDeployment, useLongOperation, useMessages, useRouteState } from '../application';
import { ProgressDialog, useConfirm } from '../components';
import { CorrespondentsScreen } from './correspondents-screen';
import { RemainingTextsScreen } from './remaining-texts-screen';
import { TermSelectionScreen } from './term-selection-screen';

interface AnonymisationStepsProps {
  preview: AnonymisationPreview;
  onAnonymised: (result: AnonymisationResult) => void;
}

const STEP_SCREENS = [CorrespondentsScreen, TermSelectionScreen, RemainingTextsScreen];

export function AnonymisationSteps({ preview, onAnonymised }: AnonymisationStepsProps): ReactNode {
  const messages = useMessages(anonymisationMessages);
  const context = useCoreContext();
  const { deployment } = useDeployment();
  const requestConfirmation = useConfirm();
  const [selection, setSelection] = useRouteState('selection', EMPTY_SELECTION);
  const [stepIndex, setStepIndex] = useRouteState('step-index', 0);
  const screens = STEP_SCREENS.slice(preview.correspondents.length > 0 ? 0 : 1);
  const StepScreen = screens[stepIndex] ?? RemainingTextsScreen;
  const anonymiseOperation = useLongOperation(
    (progress) => {
      const terms = listSelectedTerms(preview, selection).map(({ key }) => key);
      return anonymiseDeployment(context, deployment.id, { ...progress, terms });
    },
    { onSuccess: onAnonymised },
  );

  async function confirmAnonymisation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: messages.confirmTitle,
      message: messages.confirmMessage(deployment.name),
      acknowledgement: messages.acknowledgement,
      confirmLabel: messages.title,
      isDestructive: true,
    });
    if (isConfirmed) anonymiseOperation.run();
  }

  return (
    <>
      <StepScreen
        preview={preview}
        selection={selection}
        setSelection={setSelection}
        caption={messages.step(stepIndex + 1, screens.length)}
        onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
        onContinue={() =>
          stepIndex < screens.length - 1 ? setStepIndex(stepIndex + 1) : void confirmAnonymisation()
        }
      />
      <ProgressDialog operation={anonymiseOperation} title={messages.running} />
    </>
  );
}
