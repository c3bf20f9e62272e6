/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Language } from '../../domain/language';
import { reportMessages } from '../../i18n/report-messages';

export function SignatureLines({ language }: { language: Language }): VNode {
  const messages = reportMessages[language];
  return (
    <div className="signatures note">
      <div>{messages.placeAndDate}</div>
      <div>{messages.logKeeperSignature}</div>
      <div>{messages.leaderSignature}</div>
    </div>
  );
}
