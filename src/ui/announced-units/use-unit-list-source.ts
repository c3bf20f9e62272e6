import { useEffect, useEffectEvent, useState } from 'react';
import { pickListFile, type ListFile } from '../../core/announced-units/pick-list-file';
import type { FilePicker } from '../../core/ports/file-picker';
import { parseUnitList, type ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import type { AppError } from '../../domain/errors/app-error';
import { useApplication, useCommand, useLongOperation, type OperationProgress } from '../application';
import { useRouteRemoval } from '../check-in/use-route-removal';

/** Outlives the screen, which unmounts if the app locks while the system's file picker is open. */
const openFileByPicker = new WeakMap<FilePicker, Promise<ListFile | null>>();

interface UnitListSource {
  /** Null until a list has been read. */
  sheets: ParsedSheet[] | null;
  parsing: OperationProgress & { error: AppError | null };
  pickFile: () => void;
  readText: (text: string) => void;
  closeList: () => void;
}

export function useUnitListSource(): UnitListSource {
  const { filePicker, clock } = useApplication().ports;
  const [sheets, setSheets] = useState<ParsedSheet[] | null>(null);
  const parsing = useLongOperation(
    (progress, { bytes, name }: ListFile) => parseUnitList(bytes, name, { ...progress, now: clock.getNow() }),
    { isErrorInline: true, onSuccess: (list) => setSheets(list.sheets) },
  );
  const picking = useCommand(async (pendingFile: Promise<ListFile | null> = pickListFile(filePicker)) => {
    openFileByPicker.set(filePicker, pendingFile);
    const file = await pendingFile;
    if (file) parsing.run(file);
  });
  const reopenFile = useEffectEvent(() => {
    if (openFileByPicker.has(filePicker)) picking.run(openFileByPicker.get(filePicker));
  });
  useEffect(() => reopenFile(), []);
  useRouteRemoval(() => openFileByPicker.delete(filePicker));

  return {
    sheets,
    parsing,
    pickFile: () => picking.run(),
    readText: (text) => parsing.run({ bytes: new TextEncoder().encode(text), name: '' }),
    closeList() {
      openFileByPicker.delete(filePicker);
      setSheets(null);
    },
  };
}
