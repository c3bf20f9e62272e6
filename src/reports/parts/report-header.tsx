/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Language } from '../../domain/language';
import type { ChainBreak } from '../../domain/log/log-entry';
import { reportMessages } from '../../i18n/report-messages';
import { ChainBreakNotice } from './chain-break-notice';
import { Tiles, type Tile } from './tiles';

interface ReportHeaderProps {
  title: string;
  isExercise: boolean;
  chainBreak: ChainBreak | null;
  tiles: readonly Tile[];
  language: Language;
}

export function ReportHeader({ title, isExercise, chainBreak, tiles, language }: ReportHeaderProps): VNode {
  return (
    <header>
      <h1>
        {title}
        {isExercise && <span className="tag">{reportMessages[language].exercise}</span>}
      </h1>
      <ChainBreakNotice chainBreak={chainBreak} language={language} />
      <Tiles tiles={tiles} />
    </header>
  );
}
