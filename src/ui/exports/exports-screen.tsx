import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isUsVariant } from '../../domain/language';
import { exportKindMessages } from '../../i18n/export-kind-messages';
import { exportMessages } from '../../i18n/export-messages';
import { useDeployment, useLanguage, useMessages } from '../application';
import { ListRow, Screen, SectionHeader } from '../components';
import { EXPORT_DEFINITIONS, FORCE_REPORT_DEFINITION, type ExportDefinition } from './export-definitions';
import { ExportForm } from './export-form';

function ExportSection({ section }: Pick<ExportDefinition, 'section'>): ReactNode {
  const messages = useMessages(exportMessages);
  const kindLabels = useMessages(exportKindMessages);
  const definitions = EXPORT_DEFINITIONS.filter((definition) => definition.section === section);
  return (
    <>
      <SectionHeader title={messages.sections[section]} />
      {definitions.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          title={kindLabels[kind]}
          subtitle={messages.descriptions[kind]}
          onPress={() => router.navigate(`/export/${kind}`)}
        />
      ))}
    </>
  );
}

/** With the route parameter `unitId`, it opens the force report of that unit. */
export function ExportsScreen(): ReactNode {
  const messages = useMessages(exportMessages);
  const { deployment } = useDeployment();
  const { unitId } = useLocalSearchParams<{ unitId?: string }>();
  const isIcsRegion = isUsVariant(useLanguage());
  if (unitId) return <ExportForm key={unitId} definition={FORCE_REPORT_DEFINITION} unitId={unitId} />;
  return (
    <Screen title={messages.title}>
      {isIcsRegion && <ExportSection section="ics" />}
      <ExportSection section="evidence" />
      {deployment.status === 'active' && <ExportSection section="operation" />}
      <ExportSection section="data" />
      {!isIcsRegion && <ExportSection section="ics" />}
    </Screen>
  );
}
