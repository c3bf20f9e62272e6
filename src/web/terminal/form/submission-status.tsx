/** @jsxImportSource preact */
import { CircleCheck, Hourglass } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { formatStrength } from '../../../domain/units/strength';
import { getUnitLabel, getUnitName } from '../../../domain/units/unit-labels';
import { checkInMessages } from '../../../i18n/check-in-messages';
import { formatPageError } from '../../shared/format-page-error';
import { terminalMessages } from '../../../i18n/terminal-messages';
import { Banner } from '../../shared/banner';
import { usePreferences } from '../../shared/preferences';
import { describeEntry } from '../describe-entry';
import type { TerminalState } from '../queue/terminal-client';

/** The state of the last submitted check-in: delivered, rejected or queued. */
export function SubmissionStatus({
  state,
  entryKey,
}: {
  state: TerminalState;
  entryKey: string | null;
}): ComponentChildren {
  const { language } = usePreferences();
  const delivery = state.deliveries.find(({ key }) => key === entryKey);
  if (delivery) {
    const unit = { ...describeEntry(delivery), unit_number: delivery.unit_number };
    return (
      <Banner
        tone="selected"
        icon={CircleCheck}
        title={checkInMessages[language].checkedIn(getUnitLabel(unit), formatStrength(unit))}
      />
    );
  }
  const entry = state.entries.find(({ key }) => key === entryKey);
  if (!entry) return null;
  const unitName = getUnitName(describeEntry(entry));
  if (entry.rejection)
    return <Banner tone="alarm" title={`${unitName}: ${formatPageError(entry.rejection, language)}`} />;
  return <Banner tone="warning" icon={Hourglass} title={terminalMessages[language].queued(unitName)} />;
}
