import { pickListFile, type ListFile } from '../../core/announced-units/pick-list-file';
import { parseUnitList, type ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import type { TextEncoding } from '../../domain/announced-units/readers/read-delimited-text';
import { toAppError, type AppError } from '../../domain/errors/app-error';
import {
  useApplication,
  useCommand,
  useLanguage,
  useLongOperation,
  useRouteState,
  type OperationProgress,
} from '../application';

interface UnitListSource {
  /** Null until a list has been read. */
  sheets: ParsedSheet[] | null;
  parsing: OperationProgress & { error: AppError | null };
  pickFile: () => void;
  /** Null unless the last file was refused for its encoding. */
  readAsWindows1252: (() => void) | null;
  readText: (text: string) => void;
  closeList: () => void;
}

/** The result and the error are route state, because the app can lock while the system's file picker is open. */
export function useUnitListSource(): UnitListSource {
  const { filePicker, clock } = useApplication().ports;
  const [sheets, setSheets] = useRouteState<ParsedSheet[] | null>('sheets', null);
  const [error, setError] = useRouteState<AppError | null>('error', null);
  const [lastFile, setLastFile] = useRouteState<ListFile | null>('file', null);
  const language = useLanguage();

  function storeError(cause: unknown): void {
    const appError = toAppError(cause);
    if (appError.code !== 'cancelled') setError(appError);
  }

  const parsing = useLongOperation((progress, file: ListFile, encoding?: TextEncoding) => {
    setError(null);
    setLastFile(file);
    return parseUnitList(file.bytes, file.name, {
      ...progress,
      now: clock.getNow(),
      language,
      encoding,
    }).then((list) => setSheets(list.sheets), storeError);
  });
  const pickFileCommand = useCommand(() =>
    pickListFile(filePicker).then((file) => file && parsing.run(file), storeError),
  );

  return {
    sheets,
    parsing: { ...parsing, error },
    pickFile: pickFileCommand.run,
    readAsWindows1252:
      error?.code === 'import_not_utf8' && lastFile ? () => parsing.run(lastFile, 'windows-1252') : null,
    readText: (text) => parsing.run({ bytes: new TextEncoder().encode(text), name: '' }),
    closeList: () => setSheets(null),
  };
}
