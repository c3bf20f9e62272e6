import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import type { TextDocument } from '../../domain/documents/text-document';
import type { ExportKind } from '../../domain/exports/export-kind';
import { documentMessages } from '../../i18n/document-messages';
import { privacyDocument } from '../../i18n/privacy-messages';
import { procedureDocument } from '../../i18n/procedure-messages';
import { createTextDocumentJob } from '../../reports/documents/text-document-pdf';
import { useApplication, useLanguage, useMessages, useSettings } from '../application';
import { Button, Screen, Text, Tile } from '../components';
import { useStartExport } from '../exports/use-start-export';

function TextDocumentScreen({ kind, document }: { kind: ExportKind; document: TextDocument }): ReactNode {
  const language = useLanguage();
  const startExport = useStartExport();
  const footer = (
    <Button
      label={documentMessages[language].exportPdf}
      icon={FileText}
      variant="primary"
      onPress={() => startExport(createTextDocumentJob(kind, document, language))}
    />
  );
  return (
    <Screen title={document.title} footer={footer}>
      {document.sections.map(({ heading, paragraphs }) => (
        <Tile key={heading}>
          <Text variant="heading" role="heading" aria-level={2}>
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Tile>
      ))}
    </Screen>
  );
}

export function PrivacyScreen(): ReactNode {
  return <TextDocumentScreen kind="privacy_pdf" document={useMessages(privacyDocument)} />;
}

export function ProcedureScreen(): ReactNode {
  const buildDocument = useMessages(procedureDocument);
  const { version } = useApplication().complianceReport;
  return <TextDocumentScreen kind="procedure_pdf" document={buildDocument(useSettings(), version)} />;
}
