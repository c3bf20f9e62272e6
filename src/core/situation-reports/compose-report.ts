import { MAX_LONG_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { createFieldError, parseInput } from '../../domain/input/parse-input';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import {
  reportSchema,
  SECTION_IDS,
  type ReportInput,
  type SectionId,
} from '../../domain/situation-reports/report-schema';
import { refreshSectionEdit } from '../../domain/situation-reports/section-edit';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import { buildReportLines } from './build-report-lines';
import type { Situation } from './get-situation';

export interface SituationReport {
  subject: string;
  text: string;
  recipient: string | null;
  medium: string | null;
}

/** Example: `3. Strength and vehicles`. */
export function formatSectionTitle(sectionId: SectionId, language: Language): string {
  return `${SECTION_IDS.indexOf(sectionId) + 1}. ${situationTextMessages[language].sections[sectionId]}`;
}

/** Merges the user's edits with the current figures. Refuses a rewritten line whose figures have changed. */
export function composeReport(situation: Situation, input: ReportInput, language: Language): SituationReport {
  const messages = situationTextMessages[language];
  const { recipient, medium, precedence, edits } = parseInput(reportSchema, input);
  const lines = buildReportLines(situation, recipient, language);
  const sections = SECTION_IDS.map((id) => {
    const { edit, outdatedLines } = refreshSectionEdit(edits[id], lines[id]);
    if (outdatedLines.length > 0) throw createFieldError(`edits.${id}`, 'report_section_outdated');
    return { id, text: edit.text.trim() || '–' };
  });
  const text = sections
    .map((section) => `${formatSectionTitle(section.id, language)}\n${section.text}`)
    .join('\n\n');
  if (text.length > MAX_LONG_TEXT_LENGTH) {
    const longestSection = sections.reduce((first, second) =>
      second.text.length > first.text.length ? second : first,
    );
    const max = Math.max(0, longestSection.text.length - (text.length - MAX_LONG_TEXT_LENGTH));
    throw createFieldError(`edits.${longestSection.id}`, 'text_too_long', { max });
  }
  const subject = joinTextParts([
    situation.deployment.is_exercise && messages.exercise,
    precedence !== 'routine' && messages.precedences[precedence].toUpperCase(),
    messages.subject(situation.reportNumber),
  ]);
  return { subject, text, recipient, medium };
}
