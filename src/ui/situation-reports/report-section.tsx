import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatSectionTitle } from '../../core/situation-reports/compose-report';
import type { Precedence, SectionId } from '../../domain/situation-reports/report-schema';
import {
  detachRewrittenLines,
  refreshSectionEdit,
  type SectionEdit,
} from '../../domain/situation-reports/section-edit';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { useLanguage } from '../application';
import {
  Banner,
  Button,
  Column,
  Columns,
  memoizeControl,
  Text,
  TextField,
  Tile,
  useConfirm,
} from '../components';

export interface ReportFormValues {
  recipient: string;
  medium: string;
  precedence: Precedence;
  edits: Record<SectionId, SectionEdit | null>;
}

interface ReportSectionProps {
  control: Control<ReportFormValues>;
  sectionId: SectionId;
  lines: readonly string[];
}

/** Leaves room for lines that wrap. */
const HEIGHT_PER_LINE = 44;

export const ReportSection = memoizeControl(function ReportSection({
  control,
  sectionId,
  lines,
}: ReportSectionProps): ReactNode {
  const language = useLanguage();
  const messages = situationReportMessages[language];
  const requestConfirmation = useConfirm();
  const { field, fieldState } = useController({ control, name: `edits.${sectionId}` });
  const [isEditing, setIsEditing] = useState(false);
  const { edit, outdatedLines } = refreshSectionEdit(field.value, lines);
  const title = formatSectionTitle(sectionId, language);
  const hasFigures = lines.length > 0;

  async function resetSection(): Promise<void> {
    if (
      !(await requestConfirmation({
        title,
        message: messages.resetConsequence,
        confirmLabel: messages.resetSection,
      }))
    )
      return;
    field.onChange(null);
    setIsEditing(false);
  }

  if (hasFigures && !field.value && !isEditing && !fieldState.error) {
    return (
      <Tile
        caption={title}
        icon={Pencil}
        isCompact
        testID={`report-${sectionId}`}
        onPress={() => setIsEditing(true)}
      >
        <Column gap="xs">
          {edit.text.split('\n').map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
        </Column>
      </Tile>
    );
  }
  return (
    <Tile>
      <TextField
        label={title}
        multiline
        autoFocus={isEditing}
        value={edit.text}
        onChange={(text) => field.onChange({ ...edit, text })}
        error={fieldState.error?.message}
        style={hasFigures && { minHeight: (lines.filter(Boolean).length + 1) * HEIGHT_PER_LINE }}
      />
      {outdatedLines.length > 0 && (
        <Banner tone="warning" title={messages.currentFigures} message={outdatedLines.join('\n')} />
      )}
      {hasFigures && field.value && (
        <Columns>
          <Button label={messages.resetSection} onPress={() => void resetSection()} />
          {outdatedLines.length > 0 && (
            <Button
              label={messages.keepEditedText}
              onPress={() => field.onChange(detachRewrittenLines(edit))}
            />
          )}
        </Columns>
      )}
    </Tile>
  );
});
