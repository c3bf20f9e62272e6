/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Language } from '../../domain/language';
import type { ChainBreak } from '../../domain/log/log-entry';
import { chainBreakCauseMessages } from '../../i18n/chain-messages';
import { reportMessages } from '../../i18n/report-messages';

interface ChainBreakNoticeProps {
  chainBreak: ChainBreak | null;
  language: Language;
}

export function ChainBreakNotice({ chainBreak, language }: ChainBreakNoticeProps): VNode | null {
  if (!chainBreak) return null;
  const messages = reportMessages[language];
  return (
    <div className="notice alarm">
      <h2>{messages.chainBrokenAt(chainBreak.seq)}</h2>
      <b>{chainBreakCauseMessages[language][chainBreak.cause]}</b> {messages.chainBreakConsequence}
    </div>
  );
}
