import type { ReactNode } from 'react';
import { describeUnitEdit } from '../../core/units/describe-unit-edit';
import type { Unit } from '../../domain/entities/unit';
import type { EebReport } from '../../domain/scanning/eeb-report';
import { toSheetUpdate } from '../../domain/scanning/scanned-unit';
import { formatDateTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { toUnitDetailsInput } from '../../domain/units/unit-schemas';
import { scanMessages } from '../../i18n/scan-messages';
import { goBack, useCommand, useLanguage, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Banner, Button, Column, Dialog, ErrorBanner, Text } from '../components';
import { useChangeToast } from '../units/use-change-toast';
import { SheetWarnings } from './sheet-warnings';

interface SheetUpdateDialogProps {
  unit: Unit;
  report: EebReport;
  onCheckInAsNew: () => void;
  onClose: () => void;
}

/** Shows what a second sheet of a present unit would change. */
export function SheetUpdateDialog({
  unit,
  report,
  onCheckInAsNew,
  onClose,
}: SheetUpdateDialogProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const language = useLanguage();
  const messages = useMessages(scanMessages);
  const showChangeToast = useChangeToast();
  const updatedUnit = { ...unit, ...toSheetUpdate(report) };
  const changeTexts = describeUnitEdit(unit, updatedUnit, language);
  const updateCommand = useCommand(
    async (confirm_duplicate: boolean) => {
      const receipt = await executeCommand('updateUnit', {
        ...toUnitDetailsInput(updatedUnit),
        mode: 'change',
        confirm_duplicate,
        unit_id: unit.id,
      });
      showChangeToast(messages.updated(getUnitLabel(updatedUnit)), receipt);
      goBack();
    },
    { isErrorInline: true },
  );
  const duplicateNumber =
    updateCommand.error?.code === 'duplicate_unit'
      ? Number(updateCommand.error.parameters.unit_number)
      : null;
  const actions = (
    <>
      {duplicateNumber === null ? (
        <ErrorBanner error={updateCommand.error} />
      ) : (
        <Banner
          tone="warning"
          message={messages.duplicateOf(duplicateNumber)}
          action={{ label: messages.updateAnyway, onPress: () => updateCommand.run(true) }}
        />
      )}
      <Button label={messages.checkInAsNew} onPress={onCheckInAsNew} />
      {changeTexts.length > 0 ? (
        <Button
          variant="primary"
          isLarge
          label={messages.updateUnit}
          isBusy={updateCommand.isRunning}
          onPress={() => updateCommand.run(false)}
        />
      ) : (
        <Button variant="primary" isLarge label={messages.continueScanning} onPress={onClose} />
      )}
    </>
  );
  return (
    <Dialog title={messages.updateTitle} onClose={onClose} actions={actions}>
      <SheetWarnings isExercise={report.is_exercise} isTemplate={report.is_template} />
      <Column gap="gap">
        <Text variant="heading">{getUnitLabel(unit)}</Text>
        <Text variant="detail" color="secondaryInk">
          {messages.sheetDate(formatDateTime(toTimestamp(new Date(report.modified_at)), language))}
        </Text>
      </Column>
      {(changeTexts.length > 0 ? changeTexts : [messages.noChanges]).map((text) => (
        <Text key={text}>{text}</Text>
      ))}
    </Dialog>
  );
}
