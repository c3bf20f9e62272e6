/** @jsxImportSource preact */
import { getNow } from '../../core/context';
import type { ExportJob } from '../../core/exports/run-export';
import type { TextDocument } from '../../domain/documents/text-document';
import type { ExportKind } from '../../domain/exports/export-kind';
import type { Language } from '../../domain/language';
import { printPdf } from '../pdf/print-pdf';

export function createTextDocumentJob(
  kind: ExportKind,
  { title, sections }: TextDocument,
  language: Language,
): ExportJob {
  const body = (
    <div>
      <h1>{title}</h1>
      {sections.map(({ heading, paragraphs }, sectionIndex) => (
        <section key={heading}>
          <h2>
            {sectionIndex + 1}. {heading}
          </h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
        </section>
      ))}
    </div>
  );
  return {
    kind,
    deploymentIds: [],
    createContent: (scope) =>
      printPdf(scope, { title, language, createdAt: getNow(scope.context), blocks: [body] }),
  };
}
