import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatTacticalTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ForceCount, ForceSummary } from '../../domain/units/force-summary';
import { formatForces } from '../../i18n/format-forces';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { formatLine } from './format-report-line';

interface StrengthReport {
  subject: string;
  lines: { label: string; forces: ForceCount }[];
  text: string;
}

/** The three lines that answer "Your strength?" on the radio. */
export function composeStrengthReport(
  { summary, asOf, isExercise }: { summary: ForceSummary; asOf: Timestamp; isExercise: boolean },
  language: Language,
): StrengthReport {
  const { labels, exercise, strengthSubject } = situationTextMessages[language];
  const lines = [
    { label: labels.total, forces: summary.total },
    { label: unitStateMessages[language].available, forces: summary.available },
    { label: unitStateMessages[language].deployed, forces: summary.byStatus.deployed },
  ];
  return {
    subject: joinTextParts([isExercise && exercise, strengthSubject(formatTacticalTime(asOf))]),
    lines,
    text: lines.map(({ label, forces }) => formatLine(label, formatForces(forces, language))).join('\n'),
  };
}
