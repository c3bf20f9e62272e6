import type { ExportContent } from '../../core/exports/run-export';
import { buildFileStem } from '../../domain/exports/file-name';
import { csvMessages } from '../../i18n/csv-messages';
import { reportMessages } from '../../i18n/report-messages';
import type { ReportScope } from '../report-scope';
import { CSV_BYTE_ORDER_MARK, encodeCsvRows, type CsvValue } from './encode-csv';

export type CsvColumn<Item> = [label: string, getValue: (item: Item) => CsvValue];

/** A CSV file has no page header, so each row states an exercise and the verification result. */
function listStatusColumns({ snapshot, options: { language } }: ReportScope): CsvColumn<unknown>[] {
  const { deployment, chain } = snapshot;
  const messages = reportMessages[language];
  const name = deployment.is_exercise ? `${messages.exercise}: ${deployment.name}` : deployment.name;
  const result = chain.chainBreak
    ? messages.chainBrokenAt(chain.chainBreak.seq)
    : csvMessages[language].intactUpTo(chain.head.seq);
  return [
    [messages.deployment, () => name],
    [csvMessages[language].verification, () => result],
  ];
}

export function createCsv<Item>(
  scope: ReportScope,
  title: string,
  itemColumns: readonly CsvColumn<Item>[],
  pages: Iterable<Item[]> | AsyncIterable<Item[]>,
): ExportContent {
  const columns = [...itemColumns, ...listStatusColumns(scope)];

  async function* generateChunks(): AsyncGenerator<Uint8Array> {
    yield CSV_BYTE_ORDER_MARK;
    yield encodeCsvRows([columns.map(([label]) => label)]);
    for await (const page of pages) {
      yield encodeCsvRows(page.map((item) => columns.map(([, getValue]) => getValue(item))));
    }
  }

  const { deployment, createdAt } = scope.snapshot;
  return { fileStem: buildFileStem(deployment.name, createdAt, title), chunks: generateChunks() };
}
