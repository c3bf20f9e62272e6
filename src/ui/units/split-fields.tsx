import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { RANKS } from '../../domain/check-in/parse-strength';
import type { Strength, Unit } from '../../domain/entities/unit';
import type { TimestampInput } from '../../domain/time/timestamp-input';
import { subtractStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useMessages } from '../application';
import {
  Checkbox,
  Column,
  FigureTile,
  FormStepper,
  FormTextField,
  StrengthFigure,
  Tile,
  TileRow,
} from '../components';
import { CollapsibleTimeField } from '../time/collapsible-time-field';

export interface SplitFormValues extends Strength {
  callsign: string;
  vehicle_indexes: number[];
  occurred_at: TimestampInput;
}

interface SplitFieldsProps {
  control: Control<SplitFormValues>;
  unit: Unit;
}

function VehicleChecklist({ control, unit }: SplitFieldsProps): ReactNode {
  const { field } = useController({ control, name: 'vehicle_indexes' });
  return unit.vehicles.map((vehicle, index) => (
    <Checkbox
      key={index}
      label={formatVehicles([vehicle])}
      value={field.value.includes(index)}
      onChange={(isChecked) =>
        field.onChange(isChecked ? [...field.value, index] : field.value.filter((other) => other !== index))
      }
    />
  ));
}

function SplitPreview({ control, unit }: SplitFieldsProps): ReactNode {
  const messages = useMessages(unitDetailMessages);
  const [leaders, subleaders, crew] = useWatch({ control, name: RANKS });
  const remainder = subtractStrength(unit, { leaders, subleaders, crew });
  const isValid = RANKS.every((rank) => remainder[rank] >= 0);
  return (
    <TileRow>
      <FigureTile
        caption={messages.splitRemainder(unit.unit_number)}
        value={isValid ? <StrengthFigure strength={remainder} variant="title" /> : '–'}
      />
      <FigureTile
        caption={messages.splitNewUnit}
        value={<StrengthFigure strength={{ leaders, subleaders, crew }} variant="title" />}
      />
    </TileRow>
  );
}

export function SplitFields({ control, unit }: SplitFieldsProps): ReactNode {
  const messages = useMessages(unitDetailMessages);
  const { fields } = useMessages(checkInFormMessages);
  const { time } = useMessages(unitActionMessages);
  return (
    <>
      {unit.vehicles.length > 0 && (
        <Tile caption={messages.splitVehicles} isCompact>
          <VehicleChecklist control={control} unit={unit} />
        </Tile>
      )}
      <Tile caption={messages.splitStrength}>
        <Column gap="xs">
          {RANKS.map((rank) => (
            <FormStepper key={rank} control={control} name={rank} label={fields[rank]} max={unit[rank]} />
          ))}
        </Column>
      </Tile>
      <SplitPreview control={control} unit={unit} />
      <Tile>
        <FormTextField
          control={control}
          name="callsign"
          label={messages.splitCallsign}
          autoCapitalize="words"
        />
      </Tile>
      <CollapsibleTimeField control={control} name="occurred_at" label={time} />
    </>
  );
}
