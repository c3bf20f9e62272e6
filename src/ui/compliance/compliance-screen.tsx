import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { countRequirements, REQUIREMENT_STATUSES } from '../../domain/compliance/compliance-report';
import { complianceMessages, listReportFacts } from '../../i18n/compliance-messages';
import { documentMessages } from '../../i18n/document-messages';
import { createComplianceJob } from '../../reports/documents/compliance-pdf';
import { useApplication, useLanguage } from '../application';
import { Banner, Button, ItemList, KeyValue, Screen, Text, Tile } from '../components';
import { useStartExport } from '../exports/use-start-export';
import { RequirementRow } from './requirement-row';

export function ComplianceScreen(): ReactNode {
  const language = useLanguage();
  const messages = complianceMessages[language];
  const report = useApplication().complianceReport;
  const startExport = useStartExport();
  const [expandedId, setExpandedId] = useState<string | null>(null);

  const header = (
    <>
      {!report.testedAt && <Banner tone="warning" message={messages.notRunNotice} />}
      <Tile caption={messages.requirements}>
        {REQUIREMENT_STATUSES.map((status) => (
          <KeyValue
            key={status}
            label={messages.statuses[status]}
            value={countRequirements(report, status)}
          />
        ))}
        <Text variant="detail">{messages.explanation}</Text>
      </Tile>
      <Tile>
        {listReportFacts(report, language).map((fact) => (
          <KeyValue key={fact.label} {...fact} />
        ))}
      </Tile>
    </>
  );
  const footer = (
    <Button
      label={documentMessages[language].exportPdf}
      icon={FileText}
      variant="primary"
      onPress={() => startExport(createComplianceJob(report, language))}
    />
  );
  return (
    <Screen title={messages.title} isScrollable={false} footer={footer}>
      <ItemList
        items={report.requirements}
        getKey={({ id }) => id}
        header={header}
        empty={null}
        renderItem={(requirement) => (
          <RequirementRow
            requirement={requirement}
            isExpanded={requirement.id === expandedId}
            onToggle={() => setExpandedId(requirement.id === expandedId ? null : requirement.id)}
          />
        )}
      />
    </Screen>
  );
}
