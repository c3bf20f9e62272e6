import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getNow } from '../../core/context';
import { listRecentControlValues } from '../../core/logbook/list-recent-control-values';
import { composeStrengthReport } from '../../core/situation-reports/compose-strength-report';
import type { Situation } from '../../core/situation-reports/get-situation';
import { getForceSummary } from '../../core/units/get-force-summary';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatTacticalTime } from '../../domain/time/format-time';
import { commonMessages } from '../../i18n/common-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { formatSharedText } from '../../i18n/format-entry';
import { formatUnitAndVehicleCounts } from '../../i18n/format-forces';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import {
  goBack,
  useAppForm,
  useApplication,
  useCommand,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
  useRouteState,
  useToast,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Banner,
  Collapsible,
  IconButton,
  QueryScreen,
  Screen,
  StrengthFigure,
  SubmitButton,
  Text,
  Tile,
} from '../components';
import { ControlField } from '../logbook/control-field';
import { StationWarnings } from '../share/station-warnings';
import { ExerciseStrip } from '../shell/deployment-banners';

type Figures = Pick<Situation, 'summary' | 'asOf' | 'lastAddressing'>;

function StrengthReportForm({ currentFigures }: { currentFigures: Figures }): ReactNode {
  const language = useLanguage();
  const messages = situationReportMessages[language];
  const { deployment, isReadOnly } = useDeployment();
  const executeCommand = useCommandExecutor();
  const showToast = useToast();
  // A check-in at the gate must not change a figure while it is read out, nor between the reading and the entry.
  const [figures, setFigures] = useRouteState('figures', currentFigures);
  const isExercise = deployment.is_exercise;
  const { subject, lines, text } = composeStrengthReport({ ...figures, isExercise }, language);
  const isOutdated = composeStrengthReport({ ...currentFigures, isExercise }, language).text !== text;
  const form = useAppForm({
    defaultValues: {
      recipient: figures.lastAddressing?.recipient ?? '',
      medium: figures.lastAddressing?.medium ?? '',
    },
    draftKey: null,
    onSubmit: (values) => executeCommand('addLogEntry', { ...values, subject, text }),
    onSuccess() {
      showToast({ message: messages.strengthLogged });
      goBack();
    },
  });
  const { shareSheet } = useApplication().ports;
  const shareCommand = useCommand(() =>
    shareSheet.shareText(formatSharedText({ subject: joinTextParts([subject, deployment.name]), text })),
  );
  const { control, formState } = form;
  const addressing = useWatch({ control, name: ['recipient', 'medium'] });

  return (
    <Screen
      title={messages.strengthTitle}
      actions={
        <IconButton icon={Share2} label={commonMessages[language].shareAsText} onPress={shareCommand.run} />
      }
      footer={!isReadOnly && <SubmitButton form={form} label={messages.logStrength} />}
    >
      {isExercise && <ExerciseStrip />}
      <StationWarnings />
      <Tile isCompact>
        <Text variant="label">{`${situationTextMessages[language].labels.asOf} ${formatTacticalTime(figures.asOf)}`}</Text>
        <Text variant="detail" color="secondaryText">
          {dashboardMessages[language].strengthLegend}
        </Text>
      </Tile>
      {lines.map(({ label, forces }) => (
        <Tile key={label} caption={label} isCompact testID="strength-line">
          <StrengthFigure strength={forces.strength} variant="figure" />
          <Text variant="label">{formatUnitAndVehicleCounts(forces, language)}</Text>
        </Tile>
      ))}
      {isOutdated && (
        <Banner
          tone="warning"
          icon={RefreshCw}
          title={messages.figuresChanged}
          action={{ label: messages.updateFigures, onPress: () => setFigures(currentFigures) }}
        />
      )}
      {!isReadOnly && (
        <Collapsible
          title={messages.strengthAddressing}
          summary={joinTextParts(addressing)}
          hasError={!!(formState.errors.recipient ?? formState.errors.medium)}
        >
          <ControlField control={control} name="recipient" />
          <ControlField control={control} name="medium" />
        </Collapsible>
      )}
    </Screen>
  );
}

export function StrengthReportScreen(): ReactNode {
  const { id } = useDeployment().deployment;
  const query = useCoreQuery(
    ['strength-report', id],
    ['units'],
    async (reader, context): Promise<Figures> => {
      const asOf = getNow(context);
      const [lastAddressing] = await listRecentControlValues(reader, id, 'report', 1);
      return { asOf, lastAddressing, summary: await getForceSummary(reader, id, new Date(asOf)) };
    },
  );
  return (
    <QueryScreen title={useMessages(situationReportMessages).strengthTitle} query={query}>
      {(figures) => <StrengthReportForm currentFigures={figures} />}
    </QueryScreen>
  );
}
