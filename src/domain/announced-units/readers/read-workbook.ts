import { AppError } from '../../errors/app-error';
import { scaleProgress, type ProgressOptions } from '../../progress';
import { createWorksheetHandler } from './read-worksheet';
import { enforceReadRowLimit, type RawSheet, type SheetRow } from './sheet-rows';
import { createSharedStringsHandler, createStylesHandler, type WorkbookTables } from './workbook-values';
import { parseXmlEntries, type XmlAttributes, type XmlHandler } from './xml-archive';

interface WorkbookIndex extends Pick<WorkbookTables, 'dateSystem'> {
  sheets: XmlAttributes[];
  relationships: XmlAttributes[];
}

async function readWorkbookIndex(bytes: Uint8Array, progress: ProgressOptions): Promise<WorkbookIndex> {
  const index: WorkbookIndex = { sheets: [], relationships: [], dateSystem: 1900 };
  const handler: XmlHandler = {
    onOpenTag(name, attributes) {
      if (name === 'sheet') index.sheets.push(attributes);
      if (name === 'Relationship') index.relationships.push(attributes);
      if (name === 'workbookPr' && /^(1|true)$/.test(attributes.date1904 ?? '')) index.dateSystem = 1904;
    },
  };
  const paths = ['xl/workbook.xml', 'xl/_rels/workbook.xml.rels'];
  await parseXmlEntries(bytes, new Map(paths.map((path) => [path, handler])), progress);
  return index;
}

function getEntryPath({ Target: target = '' }: XmlAttributes = {}): string {
  return (target.startsWith('/') ? target.slice(1) : `xl/${target}`).toLowerCase();
}

/** The names of the stays sheet and the logbook sheet in a workbook that this app exports, in each language. */
const EXPORT_SHEET_NAMES = [
  ['Stays', 'Logbook'],
  ['Aufenthalte', 'Einsatztagebuch'],
];

/** The visible sheets. In an export of this app, only the stays sheet lists units. */
function selectUnitSheets(sheets: readonly XmlAttributes[]): XmlAttributes[] {
  const [staysSheetName] =
    EXPORT_SHEET_NAMES.find((names) => names.every((name) => sheets.some((sheet) => sheet.name === name))) ??
    [];
  return sheets.filter(({ name, state = 'visible' }) =>
    staysSheetName ? name === staysSheetName : state === 'visible',
  );
}

async function readSheets(bytes: Uint8Array, progress: ProgressOptions): Promise<RawSheet[]> {
  const { sheets, relationships, dateSystem } = await readWorkbookIndex(
    bytes,
    scaleProgress(progress, 0, 0.05),
  );

  const tables: WorkbookTables = { sharedStrings: [], formatCodes: [], dateSystem };
  const tableHandlers = new Map<string, XmlHandler>();
  for (const relationship of relationships) {
    const path = getEntryPath(relationship);
    if (relationship.Type?.endsWith('/styles')) tableHandlers.set(path, createStylesHandler(tables));
    if (relationship.Type?.endsWith('/sharedStrings'))
      tableHandlers.set(path, createSharedStringsHandler(tables));
  }
  await parseXmlEntries(bytes, tableHandlers, scaleProgress(progress, 0.05, 0.25));

  let rowCount = 0;
  const sheetHandlers = new Map<string, XmlHandler>();
  const rawSheets = selectUnitSheets(sheets).map((attributes) => {
    const relationshipId = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
    const rows: SheetRow[] = [];
    sheetHandlers.set(
      getEntryPath(relationships.find(({ Id }) => Id === relationshipId)),
      createWorksheetHandler(rows, tables, () => enforceReadRowLimit(++rowCount - sheets.length)),
    );
    return { name: attributes.name ?? '', rows };
  });
  await parseXmlEntries(bytes, sheetHandlers, scaleProgress(progress, 0.25, 1));
  return rawSheets;
}

/** Reads an XLSX file in chunks of fixed size; no entry is ever held whole. */
export async function readWorkbook(bytes: Uint8Array, progress: ProgressOptions): Promise<RawSheet[]> {
  try {
    return await readSheets(bytes, progress);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('import_format_unsupported', 'File is not a readable XLSX workbook', { cause });
  }
}
