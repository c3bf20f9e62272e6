import type { ReactNode } from 'react';
import { getForecastValue } from '../../core/weather/weather-values';
import type { Forecast } from '../../domain/weather/forecast';
import {
  createForecastFormValues,
  toPeriodInputs,
  type ForecastFormValues,
} from '../../domain/weather/forecast-form-values';
import { weatherMessages } from '../../i18n/weather-messages';
import {
  goBack,
  useAppForm,
  useCoreContext,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
  useToast,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Banner, DraftNotice, QueryScreen, Screen, SectionHeader, SubmitButton } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { CurrentOutlookTile } from './current-outlook-tile';
import { PeriodFields } from './period-fields';
import { useWeatherUnits } from './use-weather';

function ForecastForm({ forecast }: { forecast: Forecast | null }): ReactNode {
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const language = useLanguage();
  const messages = weatherMessages[language];
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: createForecastFormValues(
      forecast,
      context.ports.clock.getNow(),
      useWeatherUnits(),
      language,
    ),
    draftKey: { deploymentId, key: 'forecast' },
    onSubmit: (values: ForecastFormValues) =>
      executeCommand('saveForecast', { periods: toPeriodInputs(values) }),
    onSuccess({ seqs }) {
      showToast({ message: seqs.length > 0 ? messages.forecastSaved : messages.forecastUnchanged });
      goBack();
    },
  });
  return (
    <Screen title={messages.title} footer={<SubmitButton form={form} label={messages.saveForecast} />}>
      <DraftNotice form={form} />
      <Banner message={messages.formHint} />
      <PeriodFields control={form.control} />
      <SectionHeader title={messages.currentOutlook} />
      <CurrentOutlookTile />
    </Screen>
  );
}

export function WeatherScreen(): ReactNode {
  const {
    deployment: { id },
    isReadOnly,
  } = useDeployment();
  const { title } = useMessages(weatherMessages);
  const query = useCoreQuery(['forecast', id], [], (reader) => getForecastValue(id).read(reader));
  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(forecast) => <ForecastForm forecast={forecast} />}
    </QueryScreen>
  );
}
