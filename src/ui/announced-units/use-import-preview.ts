import { loadImportPlan } from '../../core/announced-units/load-import-plan';
import type { ImportSelection } from '../../domain/announced-units/build-import-input';
import type { ImportPlan, RowAnswers } from '../../domain/announced-units/import-plan';
import { parseSheet, type Sheet } from '../../domain/announced-units/parse-sheet';
import type { ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import { listPreviewItems, type PreviewItem } from '../../domain/announced-units/preview-items';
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

export interface SheetComparison {
  plan: ImportPlan;
  items: PreviewItem[];
  /** The `revision` of the edits that it reflects. */
  revision: number;
}

interface SheetEdits {
  sheet: ParsedSheet;
  answers: RowAnswers;
  selection: ImportSelection;
}

export interface SheetPreview extends SheetEdits {
  sheetIndex: number;
  selectSheet: (sheetIndex: number) => void;
  query: QueryResult<SheetComparison>;
  /** The query's data does not reflect the last edit yet. */
  isStale: boolean;
  updateSelection: (changes: ImportSelection) => void;
  updateAnswers: (changes: RowAnswers) => void;
  remapping: OperationProgress & { run: (changes: Partial<Sheet>) => void };
}

interface PreviewEdits {
  /** The list that the edits belong to. */
  initialSheets: readonly ParsedSheet[];
  editsBySheet: readonly SheetEdits[];
  sheetIndex: number;
  /** Counts the edits that require a new comparison. */
  revision: number;
}

function usePreviewEdits(
  initialSheets: readonly ParsedSheet[],
): [PreviewEdits, (changes: Partial<PreviewEdits>) => void] {
  const editsBySheet = initialSheets.map((sheet) => ({ sheet, answers: {}, selection: {} }));
  const noEdits = { initialSheets, editsBySheet, sheetIndex: 0, revision: 0 };
  const [lastEdits, setEdits] = useRouteState<PreviewEdits>('preview-edits', noEdits);
  const edits = lastEdits.initialSheets === initialSheets ? lastEdits : noEdits;
  return [edits, (changes) => setEdits({ ...edits, ...changes })];
}

export function useImportPreview(initialSheets: readonly ParsedSheet[]): SheetPreview {
  const { clock } = useApplication().ports;
  const language = useLanguage();
  const deploymentId = useDeployment().deployment.id;
  const [{ editsBySheet, sheetIndex, revision }, updateEdits] = usePreviewEdits(initialSheets);
  const sheetEdits = editsBySheet[sheetIndex] as SheetEdits;
  const { sheet, answers, selection } = sheetEdits;

  function updateSheetEdits(changes: Partial<SheetEdits>): void {
    updateEdits({
      editsBySheet: editsBySheet.map((edits) => (edits === sheetEdits ? { ...edits, ...changes } : edits)),
      revision: changes.sheet || changes.answers ? revision + 1 : revision,
    });
  }

  const query = useCoreQuery(
    ['import-plan', deploymentId, revision],
    ['announced_units'],
    async (reader) => {
      const plan = await loadImportPlan(reader, deploymentId, sheet.results, answers);
      return { plan, items: listPreviewItems(sheet.results, plan), revision };
    },
    { keepsPreviousData: true, hasStructuralSharing: false },
  );
  const remapping = useLongOperation(async (progress, changes: Partial<Sheet>) => {
    const results = await parseSheet({ ...sheet, ...changes }, { now: clock.getNow(), language }, progress);
    // A new `mapping` changes the callsigns and plates, which invalidates `answers` and `selection`.
    updateSheetEdits({
      sheet: { ...sheet, ...changes, results },
      ...(changes.mapping && { answers: {}, selection: {} }),
    });
  });

  return {
    ...sheetEdits,
    sheetIndex,
    selectSheet: (index) => updateEdits({ sheetIndex: index, revision: revision + 1 }),
    query,
    isStale: remapping.isRunning || query.data?.revision !== revision,
    updateSelection: (changes) => updateSheetEdits({ selection: { ...selection, ...changes } }),
    updateAnswers: (changes) => updateSheetEdits({ answers: { ...answers, ...changes } }),
    remapping,
  };
}
