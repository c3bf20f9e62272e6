import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listIdentityQuestions } from '../../core/check-in/list-identity-questions';
import { saveDraft } from '../../core/drafts/drafts';
import { listOrganizations } from '../../core/organizations/organization-queries';
import { inheritConvoy } from '../../domain/check-in/form-prefill';
import type { EebReport } from '../../domain/scanning/eeb-report';
import { addWithdrawnCounts, toScannedUnit } from '../../domain/scanning/scanned-unit';
import { formatDateTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import { checkInMessages } from '../../i18n/check-in-messages';
import { scanMessages } from '../../i18n/scan-messages';
import { useCommand, useCoreContext, useDeployment, useLanguage } from '../application';
import { createCheckInDraft, getCheckInDraftKey } from '../check-in/check-in-draft';
import { useConvoyValues } from '../check-in/convoy-parameters';
import { useUnitCombination } from '../check-in/use-unit-combination';
import { useIdentityDialog } from '../identity/use-identity-dialog';
import { SheetWarnings } from './sheet-warnings';

/** `handleReport` updates the present unit that the user recognizes in a sheet, or else opens the prefilled form. */
export function useSheetHandler(): { handleReport: (report: EebReport) => void; identityDialog: ReactNode } {
  const context = useCoreContext();
  const language = useLanguage();
  const deploymentId = useDeployment().deployment.id;
  const convoyValues = useConvoyValues();
  const combineIntoUnit = useUnitCombination();
  const { promptForIdentity, identityDialog } = useIdentityDialog();

  async function openPrefilledForm(report: EebReport, distinctUnitIds: string[]): Promise<void> {
    const unit = toScannedUnit(report);
    const convoy = inheritConvoy(unit, convoyValues, await listOrganizations(context.database, language));
    const inherited = { ...convoy, home_station: unit.home_station ? '' : convoyValues.home_station };
    const draft = createCheckInDraft(unit, {
      kind: 'scan',
      distinctUnitIds,
      isExercise: report.is_exercise,
      isTemplate: report.is_template,
    });
    await saveDraft(context, getCheckInDraftKey(deploymentId, 'scan'), { ...draft, ...convoy, inherited });
    router.replace('/check-in?source=scan');
  }

  const reportCommand = useCommand(async (report: EebReport) => {
    const messages = scanMessages[language];
    const options = { deploymentId, language, isScanned: true };
    const { candidate, present } = await listIdentityQuestions(
      context.database,
      toScannedUnit(report),
      options,
    );
    const sheetLabel = messages.sheetDate(
      formatDateTime(toTimestamp(new Date(report.modified_at)), language),
    );
    for (const { unit, verdict } of present) {
      const record = addWithdrawnCounts(candidate, unit);
      const choices = await promptForIdentity({
        title: verdict === 'match' ? messages.updateTitle : undefined,
        notice: <SheetWarnings isExercise={report.is_exercise} isTemplate={report.is_template} />,
        known: { label: checkInMessages[language].recordLabels.present(unit.unit_number), record: unit },
        candidate: { label: sheetLabel, record },
      });
      if (choices) return combineIntoUnit(unit, record, choices);
    }
    return openPrefilledForm(
      report,
      present.map(({ unit }) => unit.id),
    );
  });

  return { handleReport: reportCommand.run, identityDialog };
}
