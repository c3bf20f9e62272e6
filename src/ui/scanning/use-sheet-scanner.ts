import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { saveDraft } from '../../core/drafts/drafts';
import { listOrganizations } from '../../core/organizations/organization-queries';
import { findScannedUnit } from '../../core/scanning/find-scanned-unit';
import { inheritConvoy } from '../../domain/check-in/form-updates';
import type { Unit } from '../../domain/entities/unit';
import type { AppError } from '../../domain/errors/app-error';
import type { EebReport } from '../../domain/scanning/eeb-report';
import { addScannedText, INITIAL_SCAN_STATE } from '../../domain/scanning/scan-state';
import { getSheetKey, toScannedUnit } from '../../domain/scanning/scanned-unit';
import { useApplication, useCommand, useCoreContext, useDeployment, useLanguage } from '../application';
import { createCheckInDraft, getCheckInDraftKey } from '../check-in/check-in-draft';
import { useConvoyValues } from '../check-in/convoy-parameters';

interface SheetScanner {
  receivedParts: readonly boolean[];
  error: AppError | null;
  /** Set while a sheet of a present unit awaits the user's decision. */
  match: { unit: Unit; report: EebReport } | null;
  addText: (text: string) => void;
  /** Ignores the repeats that a camera reports while a code stays in view. */
  addCameraText: (text: string) => void;
  openCheckInForm: (report: EebReport) => void;
  dismissMatch: () => void;
}

export function useSheetScanner(): SheetScanner {
  const context = useCoreContext();
  const { lock } = useApplication();
  const language = useLanguage();
  const deploymentId = useDeployment().deployment.id;
  const convoyValues = useConvoyValues();
  const [scanState, setScanState] = useState(INITIAL_SCAN_STATE);
  const [match, setMatch] = useState<SheetScanner['match']>(null);
  // Several codes of one camera frame arrive before the next render.
  const latestRef = useRef({ scanState, cameraText: '' });

  async function prefillForm(report: EebReport): Promise<void> {
    const unit = toScannedUnit(report);
    const convoy = inheritConvoy(unit, convoyValues, await listOrganizations(context.database, language));
    const draft = createCheckInDraft(unit, {
      kind: 'scan',
      sheetKey: getSheetKey(report),
      isExercise: report.is_exercise,
      isTemplate: report.is_template,
    });
    await saveDraft(context, getCheckInDraftKey(deploymentId, 'scan'), { ...draft, ...convoy });
    router.replace('/check-in?source=scan');
  }

  const reportCommand = useCommand(async (report: EebReport, isNewUnit: boolean) => {
    const unit = isNewUnit ? null : await findScannedUnit(context.database, deploymentId, report, language);
    if (unit) setMatch({ unit, report });
    else await prefillForm(report);
  });

  function addText(text: string): void {
    if (match) return;
    const nextState = addScannedText(latestRef.current.scanState, text);
    latestRef.current.scanState = nextState;
    setScanState(nextState);
    context.ports.deviceControls.playHaptic(nextState.error ? 'warning' : 'selection');
    if (!nextState.error) lock.recordUserActivity();
    if (nextState.report) reportCommand.run(nextState.report, false);
  }

  return {
    receivedParts: scanState.receivedParts,
    error: scanState.error,
    match,
    addText,
    addCameraText(text) {
      if (match || text === latestRef.current.cameraText) return;
      latestRef.current.cameraText = text;
      addText(text);
    },
    openCheckInForm: (report) => reportCommand.run(report, true),
    dismissMatch: () => setMatch(null),
  };
}
