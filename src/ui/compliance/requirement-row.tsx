import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import type { RequirementResult } from '../../domain/compliance/compliance-report';
import { localizeText } from '../../domain/language';
import { complianceMessages, formatEvidence } from '../../i18n/compliance-messages';
import { useLanguage } from '../application';
import { Badge, Icon, ListRow, Row, Text } from '../components';

const TONE_BY_STATUS = {
  passed: 'neutral',
  failed: 'alarm',
  missing: 'alarm',
  not_run: 'warning',
  not_verified_on_device: 'warning',
} as const;

interface RequirementRowProps {
  requirement: RequirementResult;
  isExpanded: boolean;
  onToggle: () => void;
}

export function RequirementRow({ requirement, isExpanded, onToggle }: RequirementRowProps): ReactNode {
  const language = useLanguage();
  const messages = complianceMessages[language];
  const { title, source, status, deviation, evidence } = requirement;
  const passedCount = evidence.filter((result) => result.status === 'passed').length;
  return (
    <ListRow
      title={localizeText(title, language)}
      subtitle={`${messages.sources[source]} · ${messages.evidenceCount(passedCount, evidence.length)}`}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
      onPress={onToggle}
    >
      <Row>
        <Badge label={messages.statuses[status]} tone={TONE_BY_STATUS[status]} />
      </Row>
      {deviation && (
        <Text variant="detail">{`${messages.deviation}: ${localizeText(deviation, language)}`}</Text>
      )}
      {isExpanded && (
        <Text variant="detail" color="secondaryText">
          {evidence.map((result) => formatEvidence(result, language)).join('\n\n') || messages.noEvidence}
        </Text>
      )}
    </ListRow>
  );
}
