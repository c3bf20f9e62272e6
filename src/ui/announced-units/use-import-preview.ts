import { useMemo } from 'react';
import { findKnownUnits, type KnownState } from '../../core/announced-units/find-known-units';
import { parseSheet, type RowResult, type Sheet } from '../../domain/announced-units/parse-sheet';
import type { ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import {
  useApplication,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useLongOperation,
  useRouteState,
  type OperationProgress,
  type QueryResult,
} from '../application';

export const ROW_GROUPS = ['selected', 'error', 'skipped'] as const;
export type RowGroup = (typeof ROW_GROUPS)[number];
const NO_TOGGLED_ROWS = {};

export type PreviewRow = RowResult & { group: RowGroup; knownState: KnownState | undefined };

export interface SheetPreview {
  sheet: ParsedSheet;
  sheetIndex: number;
  selectSheet: (sheetIndex: number) => void;
  rowsQuery: QueryResult<PreviewRow[]>;
  toggleRow: (rowNumber: number) => void;
  remapping: OperationProgress & { run: (changes: Partial<Sheet>) => void };
}

/** A unit is selected unless it is already known. The user's toggle inverts that. */
function getRowGroup({ kind }: RowResult, isKnown: boolean, isToggled: boolean): RowGroup {
  if (kind === 'error') return 'error';
  return kind === 'unit' && isKnown === isToggled ? 'selected' : 'skipped';
}

interface PreviewEdits {
  /** The list that the edits belong to. */
  initialSheets: readonly ParsedSheet[];
  sheets: readonly ParsedSheet[];
  sheetIndex: number;
  toggledRows: Record<string, boolean>;
}

function usePreviewEdits(
  initialSheets: readonly ParsedSheet[],
): [PreviewEdits, (changes: Partial<PreviewEdits>) => void] {
  const noEdits = { initialSheets, sheets: initialSheets, sheetIndex: 0, toggledRows: NO_TOGGLED_ROWS };
  const [lastEdits, setEdits] = useRouteState<PreviewEdits>('preview-edits', noEdits);
  const edits = lastEdits.initialSheets === initialSheets ? lastEdits : noEdits;
  return [edits, (changes) => setEdits({ ...edits, ...changes })];
}

export function useImportPreview(initialSheets: readonly ParsedSheet[]): SheetPreview {
  const { clock } = useApplication().ports;
  const language = useLanguage();
  const deploymentId = useDeployment().deployment.id;
  const [{ sheets, sheetIndex, toggledRows }, updateEdits] = usePreviewEdits(initialSheets);
  const sheet = sheets[sheetIndex] as ParsedSheet;

  const knownQuery = useCoreQuery(
    ['known-units', deploymentId, sheetIndex, sheet.mapping, sheet.keepsInvalidValuesAsNotes],
    ['announced_units'],
    async (reader) => {
      const unitRows = sheet.results.filter((result) => result.kind === 'unit');
      const states = await findKnownUnits(
        reader,
        deploymentId,
        unitRows.map(({ unit }) => unit),
        language,
      );
      return new Map(unitRows.map(({ rowNumber, unit }) => [rowNumber, states.get(unit)]));
    },
  );
  const stateByRowNumber = knownQuery.data;
  const rows = useMemo(
    () =>
      stateByRowNumber &&
      sheet.results.map((result) => {
        const knownState = stateByRowNumber.get(result.rowNumber);
        const isToggled = toggledRows[`${sheetIndex}:${result.rowNumber}`] ?? false;
        return { ...result, knownState, group: getRowGroup(result, knownState !== undefined, isToggled) };
      }),
    [stateByRowNumber, sheet, sheetIndex, toggledRows],
  );
  const remapping = useLongOperation(async (progress, changes: Partial<Sheet>) => {
    const results = await parseSheet({ ...sheet, ...changes }, { now: clock.getNow(), language }, progress);
    updateEdits({
      sheets: sheets.map((other) => (other === sheet ? { ...sheet, ...changes, results } : other)),
    });
  });

  return {
    sheet,
    sheetIndex,
    selectSheet: (index) => updateEdits({ sheetIndex: index }),
    rowsQuery: { ...knownQuery, data: rows },
    toggleRow(rowNumber) {
      const key = `${sheetIndex}:${rowNumber}`;
      updateEdits({ toggledRows: { ...toggledRows, [key]: !toggledRows[key] } });
    },
    remapping,
  };
}
