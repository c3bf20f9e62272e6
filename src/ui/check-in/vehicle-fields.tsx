import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState, type ReactNode } from 'react';
import { addVehicle, removeVehicle, setVehicleType, updateVehicle } from '../../domain/check-in/form-updates';
import type { VehicleFormValues } from '../../domain/check-in/form-values';
import { isTrailer, needsTrailerChoice } from '../../domain/check-in/vehicle-choices';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { useMessages } from '../application';
import {
  Button,
  Checkbox,
  Column,
  Columns,
  Field,
  IconButton,
  layoutStyles,
  Row,
  TextField,
} from '../components';
import type { UnitEditor } from './use-unit-editor';
import { VehicleTypeChoices } from './vehicle-type-choices';

interface VehicleFieldsProps {
  editor: UnitEditor;
  onPlateTyped?: (plate: string) => void;
}

interface VehicleRowProps extends VehicleFieldsProps {
  vehicle: VehicleFormValues;
  index: number;
  action: ReactNode;
  onTypeTyped: (type: string) => void;
}

function VehicleRow({
  editor,
  vehicle,
  index,
  action,
  onTypeTyped,
  onPlateTyped,
}: VehicleRowProps): ReactNode {
  const { fields } = useMessages(checkInFormMessages);
  const { organizations, updateValues, getError } = editor;
  const labelSuffix = index > 0 ? ` ${index + 1}` : '';
  return (
    <Row align="flex-end">
      <Columns style={layoutStyles.fill}>
        <TextField
          label={fields.vehicle + labelSuffix}
          value={vehicle.type}
          error={getError(`vehicles.${index}.type`)}
          selectTextOnFocus
          onFocus={() => onTypeTyped('')}
          onChange={(type) => {
            onTypeTyped(type);
            updateValues((values) => setVehicleType(values, index, type, organizations));
          }}
        />
        <TextField
          label={fields.plate + labelSuffix}
          value={vehicle.plate}
          error={getError(`vehicles.${index}.plate`)}
          autoCapitalize="characters"
          onChange={(plate) => {
            onPlateTyped?.(plate);
            updateValues((values) => updateVehicle(values, index, { plate }, organizations));
          }}
        />
      </Columns>
      {action}
    </Row>
  );
}

/** One row for each vehicle. Only the row whose type was edited last shows choices, which keeps a scanned unit compact. */
export function VehicleFields({ editor, onPlateTyped }: VehicleFieldsProps): ReactNode {
  const messages = useMessages(checkInFormMessages);
  const [activeRow, setActiveRow] = useState({ index: -1, typedText: '' });
  const { organizations, updateValues, getError } = editor;
  const { vehicles } = editor.values;
  const hasSeveralVehicles = vehicles.length > 1;
  const activeIndex = hasSeveralVehicles ? activeRow.index : 0;
  const listError = getError('vehicles');

  function appendVehicle(): void {
    setActiveRow({ index: vehicles.length, typedText: '' });
    updateValues(addVehicle);
  }

  function renderAction(index: number): ReactNode {
    if (!hasSeveralVehicles)
      return <IconButton hasBorder icon={Plus} label={messages.addVehicle} onPress={appendVehicle} />;
    const removeRow = (): void => updateValues((values) => removeVehicle(values, index, organizations));
    return <IconButton hasBorder icon={X} label={messages.removeVehicle(index + 1)} onPress={removeRow} />;
  }

  return (
    <Column>
      {vehicles.map((vehicle, index) => (
        <Fragment key={index}>
          <VehicleRow
            editor={editor}
            vehicle={vehicle}
            index={index}
            action={renderAction(index)}
            onTypeTyped={(typedText) => setActiveRow({ index, typedText })}
            onPlateTyped={hasSeveralVehicles ? undefined : onPlateTyped}
          />
          {index === activeIndex && (
            <VehicleTypeChoices
              editor={editor}
              selectedType={vehicle.type}
              isFirstVehicle={index === 0}
              query={vehicle.type === activeRow.typedText ? vehicle.type : ''}
              onSelect={(type) =>
                updateValues((values) => setVehicleType(values, index, type, organizations))
              }
            />
          )}
          {index === activeIndex && needsTrailerChoice(vehicle, index) && (
            <Checkbox
              label={messages.trailer}
              value={isTrailer(vehicle)}
              onChange={(is_trailer) =>
                updateValues((values) => updateVehicle(values, index, { is_trailer }, organizations))
              }
            />
          )}
        </Fragment>
      ))}
      {!!listError && <Field label={messages.fields.vehicle} isLabelHidden error={listError} />}
      {hasSeveralVehicles && <Button icon={Plus} label={messages.addVehicle} onPress={appendVehicle} />}
    </Column>
  );
}
