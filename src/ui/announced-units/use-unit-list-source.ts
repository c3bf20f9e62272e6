import { pickListFile, type ListFile } from '../../core/announced-units/pick-list-file';
import { parseUnitList, type ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import { toAppError, type AppError } from '../../domain/errors/app-error';
import {
  useApplication,
  useCommand,
  useLongOperation,
  useRouteState,
  type OperationProgress,
} from '../application';

interface UnitListSource {
  /** Null until a list has been read. */
  sheets: ParsedSheet[] | null;
  parsing: OperationProgress & { error: AppError | null };
  pickFile: () => void;
  readText: (text: string) => void;
  closeList: () => void;
}

/** The result and the error are route state, because the app can lock while the system's file picker is open. */
export function useUnitListSource(): UnitListSource {
  const { filePicker, clock } = useApplication().ports;
  const [sheets, setSheets] = useRouteState<ParsedSheet[] | null>('sheets', null);
  const [error, setError] = useRouteState<AppError | null>('error', null);

  function storeError(cause: unknown): void {
    const appError = toAppError(cause);
    if (appError.code !== 'cancelled') setError(appError);
  }

  const parsing = useLongOperation((progress, { bytes, name }: ListFile) => {
    setError(null);
    return parseUnitList(bytes, name, { ...progress, now: clock.getNow() }).then(
      (list) => setSheets(list.sheets),
      storeError,
    );
  });
  const pickFileCommand = useCommand(() =>
    pickListFile(filePicker).then((file) => file && parsing.run(file), storeError),
  );

  return {
    sheets,
    parsing: { ...parsing, error },
    pickFile: pickFileCommand.run,
    readText: (text) => parsing.run({ bytes: new TextEncoder().encode(text), name: '' }),
    closeList: () => setSheets(null),
  };
}
