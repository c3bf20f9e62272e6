import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { previewTimestampInput } from '../../domain/time/timestamp-input';
import { MAX_PERIOD_COUNT } from '../../domain/weather/forecast';
import { EMPTY_PERIOD, type ForecastFormValues } from '../../domain/weather/forecast-form-values';
import { WEATHER_CONDITIONS } from '../../domain/weather/weather-hour';
import { weatherMessages } from '../../i18n/weather-messages';
import { useMessages } from '../application';
import { Button, Columns, FormChipGroup, FormTextField, SectionHeader, Tile } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import { CONDITION_ICONS } from './condition-icons';
import { useWeatherUnits } from './use-weather';

const END_OFFSET_MINUTES = [180, 360, 720];

export function PeriodFields({ control }: { control: Control<ForecastFormValues> }): ReactNode {
  const messages = useMessages(weatherMessages);
  const { temperatureUnit, speedUnit } = useWeatherUnits();
  const { fields, append, remove } = useFieldArray({ control, name: 'periods' });
  const periods = useWatch({ control, name: 'periods' });
  const conditionOptions = WEATHER_CONDITIONS.map((value) => ({
    value,
    label: messages.conditions[value],
    icon: CONDITION_ICONS[value],
  }));
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <SectionHeader title={index === 0 ? messages.firstPeriod : messages.nextPeriod} />
          <Tile>
            <FormChipGroup
              control={control}
              name={`periods.${index}.condition`}
              label={messages.condition}
              options={conditionOptions}
            />
            {/* The decimal keypad of iOS has no minus sign. */}
            <FormTextField
              control={control}
              name={`periods.${index}.temperature`}
              label={messages.temperature(temperatureUnit)}
              keyboardType="numbers-and-punctuation"
            />
            <Columns>
              <FormTextField
                control={control}
                name={`periods.${index}.wind_speed`}
                label={messages.windSpeed(speedUnit)}
                inputMode="decimal"
              />
              <FormTextField
                control={control}
                name={`periods.${index}.precip_prob`}
                label={messages.precipitation}
                inputMode="numeric"
              />
            </Columns>
            <FormTimestampField
              control={control}
              name={`periods.${index}.until`}
              label={messages.until}
              direction="future"
              placeholder={messages.untilDefault}
              offsetMinutes={END_OFFSET_MINUTES}
              offsetBase={previewTimestampInput(periods[index - 1]?.until ?? null)}
            />
            {fields.length > 1 && (
              <Button icon={X} label={messages.removePeriod} onPress={() => remove(index)} />
            )}
          </Tile>
        </Fragment>
      ))}
      {fields.length < MAX_PERIOD_COUNT && (
        <Tile>
          <Button icon={Plus} label={messages.addPeriod} onPress={() => append(EMPTY_PERIOD)} />
        </Tile>
      )}
    </>
  );
}
