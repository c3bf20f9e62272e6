import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { listArrivalCandidates } from '../../core/announced-units/formation-queries';
import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import {
  extendOverrides,
  pickMissingValues,
  type ArrivalCandidate,
  type ArrivalRow,
} from '../../domain/announced-units/arrival-form';
import { readStrength } from '../../domain/check-in/form-updates';
import { sumStrengths } from '../../domain/units/strength';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { formationArrivalMessages } from '../../i18n/formation-arrival-messages';
import { timeMessages } from '../../i18n/time-messages';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import {
  Collapsible,
  DraftNotice,
  EmptyState,
  ItemList,
  ListRow,
  QueryScreen,
  Screen,
  StrengthFigure,
} from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { FormTimestampField } from '../time/timestamp-field';
import { ArrivalFooter } from './arrival-footer';
import { ArrivalRowView } from './arrival-row-view';
import { ArrivalValuesDialog } from './arrival-values-dialog';
import { useArrivalForm } from './use-arrival-form';

interface ArrivalFormViewProps {
  formationKey: string;
  candidates: readonly ArrivalCandidate[];
}

function ArrivalFormView({ formationKey, candidates }: ArrivalFormViewProps): ReactNode {
  const language = useLanguage();
  const messages = formationArrivalMessages[language];
  const timeLabel = checkInFormMessages[language].fields.occurred_at;
  const { form, values, rows } = useArrivalForm(formationKey, candidates);
  const { errors } = useFormState({ control: form.control });
  const [editedRow, setEditedRow] = useState<ArrivalRow | null>(null);
  const [incompleteRows, setIncompleteRows] = useState<ArrivalRow[] | null>(null);
  const selectedRows = rows.filter(({ isSelected }) => isSelected);
  const areAllSelected = selectedRows.length === rows.length;

  function selectRows(isSelected: (row: ArrivalRow) => boolean): void {
    form.setValue(
      'selectedIds',
      rows.filter(isSelected).map(({ unit }) => unit.id),
    );
  }

  const header = (
    <>
      <DraftNotice form={form} />
      <Collapsible
        title={timeLabel}
        summary={values.occurred_at?.text ?? timeMessages[language].now}
        hasError={Boolean(errors.occurred_at)}
      >
        <FormTimestampField control={form.control} name="occurred_at" label={timeLabel} />
      </Collapsible>
      <ListRow
        title={messages.selectedCount(selectedRows.length, rows.length)}
        subtitle={messages.selectionHint}
        isChecked={areAllSelected}
        trailing={
          <StrengthFigure
            strength={sumStrengths(selectedRows.map(({ strength }) => readStrength(strength)))}
            variant="heading"
          />
        }
        onPress={() => selectRows(() => !areAllSelected)}
      />
    </>
  );
  return (
    <Screen
      title={candidates[0]?.unit.formation ?? messages.title}
      isScrollable={false}
      footer={<ArrivalFooter form={form} selectedRows={selectedRows} onCompleteRows={setIncompleteRows} />}
    >
      <ItemList
        items={rows}
        header={rows.length > 0 ? header : undefined}
        getKey={({ unit }) => unit.id}
        empty={<EmptyState title={announcedUnitMessages[language].emptyTitle} />}
        renderItem={(row) => (
          <ArrivalRowView
            row={row}
            onToggle={() =>
              selectRows(({ unit, isSelected }) => (unit.id === row.unit.id ? !isSelected : isSelected))
            }
            onEdit={() => setEditedRow(row)}
          />
        )}
      />
      {editedRow && (
        <ArrivalValuesDialog
          title={getAnnouncedUnitName(editedRow.unit)}
          initialValues={{ org: editedRow.org, strength: editedRow.strength }}
          onSave={(newValues) =>
            form.setValue(
              'overrides',
              extendOverrides(values.overrides, [editedRow], () => newValues),
            )
          }
          onClose={() => setEditedRow(null)}
        />
      )}
      {incompleteRows && (
        <ArrivalValuesDialog
          title={messages.completeUnits(incompleteRows.length)}
          hint={
            incompleteRows.length > 1
              ? messages.completionHint
              : incompleteRows[0] && getAnnouncedUnitName(incompleteRows[0].unit)
          }
          initialValues={Object.assign({}, ...incompleteRows.map((row) => pickMissingValues(row, row)))}
          onSave={(newValues) =>
            form.setValue(
              'overrides',
              extendOverrides(values.overrides, incompleteRows, (row) => pickMissingValues(row, newValues)),
            )
          }
          onClose={() => setIncompleteRows(null)}
        />
      )}
    </Screen>
  );
}

export function FormationArrivalScreen(): ReactNode {
  const language = useLanguage();
  const { title } = formationArrivalMessages[language];
  const { formationKey = '' } = useLocalSearchParams<{ formationKey?: string }>();
  const { deployment, isReadOnly } = useDeployment();
  const query = useCoreQuery(
    ['arrival-candidates', deployment.id, formationKey],
    ['announced_units'],
    (reader) => listArrivalCandidates(reader, deployment.id, formationKey, language),
  );
  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(candidates) => <ArrivalFormView formationKey={formationKey} candidates={candidates} />}
    </QueryScreen>
  );
}
