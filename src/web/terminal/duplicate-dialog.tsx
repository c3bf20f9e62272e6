/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { UnitStatus } from '../../domain/entities/unit';
import type { ErrorDescriptor } from '../../domain/errors/app-error';
import { formatDateTime } from '../../domain/time/format-time';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { statusMessages } from '../../i18n/status-messages';
import { Banner } from '../shared/banner';
import { usePreferences } from '../shared/preferences';
import { Dialog } from './dialog';

interface DuplicateDialogProps {
  /** A `duplicate_unit` error, whose parameters describe the existing unit. */
  error: ErrorDescriptor;
  closeLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DuplicateDialog({
  error: { parameters: unit },
  ...dialogProps
}: DuplicateDialogProps): ComponentChildren {
  const { language } = usePreferences();
  const messages = checkInMessages[language];
  const { fields } = checkInFormMessages[language];
  const rows = [
    [fields.org, unit.org_name],
    [fields.vehicle, unit.vehicles],
    [fields.strength, unit.strength],
    [messages.checkedInAt, formatDateTime(String(unit.checked_in_at), language)],
  ].filter(([, value]) => value);
  return (
    <Dialog {...dialogProps} title={messages.duplicateTitle} confirmLabel={messages.confirmDuplicate}>
      <Banner tone="warning" title={messages.duplicateMessage} />
      <p className="row">
        <span className="fill label">{`#${unit.unit_number} ${unit.callsign || unit.org_name}`}</span>
        <span className="badge">{statusMessages[language][unit.status as UnitStatus]}</span>
      </p>
      <dl>
        {rows.map(([label, value]) => (
          <div key={label} className="key-value">
            <dt className="detail">{label}</dt>
            <dd className="label">{value}</dd>
          </div>
        ))}
      </dl>
    </Dialog>
  );
}
