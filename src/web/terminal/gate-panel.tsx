/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { hasOnlyConvoyValues } from '../../domain/check-in/form-values';
import type { ArrivalValuesById } from '../../domain/gate/arrival-values';
import type { GateTarget } from '../../domain/gate/gate-actions';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { checkInMessages } from '../../i18n/check-in-messages';
import { gateMessages } from '../../i18n/gate-messages';
import { Dialog } from '../shared/dialog';
import type { CommandDraft } from '../station/queue/queue-entry';
import { CommandStatus, type GateOutcome } from './command-status';
import { CheckInForm, readStoredDraft } from './form/check-in-form';
import { EditEntryForm } from './form/edit-entry-form';
import type { FormDraft } from './form/form-draft';
import { createSheetDraft, createUnitDraft } from './form/prefilled-drafts';
import { useDraftEditor } from './form/use-draft-editor';
import { FormationDialog } from './formation-dialog';
import { buildActionDraft, buildArrivalDraft } from './gate-commands';
import { ResultList } from './search/result-list';
import { SearchTile } from './search/search-tile';
import { useGateSearch } from './search/use-gate-search';
import { useGate } from './use-gate';

/** Taps are ignored for this interval after an action, which moves another control to the touch point. */
const DOUBLE_TAP_INTERVAL_MS = 500;
/** `outcome` shows no timestamp, so it is cleared before its Undo can be mistaken for that of a recent command. */
const OUTCOME_TIMEOUT_MS = 15 * MINUTE_MS;

interface GatePanelProps {
  /** The refused check-in whose form replaces the search. */
  editedCommandId: string | null;
  onEditEnd: () => void;
}

/** The search, and below it its results or, while it is empty, the check-in form. */
export function GatePanel({ editedCommandId, onEditEnd }: GatePanelProps): ComponentChildren {
  const { client, pollNow, clock, tabStorage, state, view, config, language } = useGate();
  const messages = gateMessages[language];
  const editor = useDraftEditor(() => readStoredDraft(tabStorage), config, clock);
  const [outcome, setOutcome] = useState<GateOutcome | null>(null);
  const [replacingDraft, setReplacingDraft] = useState<FormDraft | null>(null);
  const [arrivingFormation, setArrivingFormation] = useState<GateTarget | null>(null);
  const [isTapIgnored, setIsTapIgnored] = useState(false);
  const search = useGateSearch((report) => openDraft(createSheetDraft(report)));
  const editedEntry = state.entries.find(
    ({ commandId, refusal }) => commandId === editedCommandId && refusal,
  );

  useEffect(() => {
    const timer = setTimeout(() => setOutcome(null), OUTCOME_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  function replaceDraft(draft: FormDraft): void {
    // After "Save and next", a scanned unit joins the convoy's formation.
    const { inherited, formation } = editor.draft;
    editor.updateDraft(inherited ? { ...draft, inherited, formation: draft.formation || formation } : draft);
    setReplacingDraft(null);
  }

  function openDraft(draft: FormDraft): void {
    search.closeResults();
    setOutcome(null);
    if (hasOnlyConvoyValues(editor.draft)) replaceDraft(draft);
    else setReplacingDraft(draft);
  }

  function ignoreNextTap(): void {
    setIsTapIgnored(true);
    setTimeout(() => setIsTapIgnored(false), DOUBLE_TAP_INTERVAL_MS);
  }

  function enqueueCommand(command: CommandDraft): void {
    setOutcome({ commandId: client.enqueueCommand(command) });
    void pollNow();
    search.startNextSearch();
  }

  function runAction(target: GateTarget): void {
    ignoreNextTap();
    const command = buildActionDraft(view, target, language);
    if (command) enqueueCommand(command);
    else if (target.formation) setArrivingFormation(target);
    else openDraft(createUnitDraft(target.units[0], config.organizations));
  }

  function checkInFormation(target: GateTarget, valuesById: ArrivalValuesById): void {
    ignoreNextTap();
    setArrivingFormation(null);
    const command = buildArrivalDraft(view, target, valuesById, language);
    if (command) enqueueCommand(command);
  }

  if (editedEntry) return <EditEntryForm key={editedCommandId} entry={editedEntry} onClose={onEditEnd} />;
  return (
    <div className={`stack ${isTapIgnored ? 'ignores-taps' : ''}`}>
      <SearchTile search={search} />
      {outcome && !search.query && <CommandStatus outcome={outcome} onChange={setOutcome} />}
      {search.targets && (
        <ResultList
          key={search.query}
          targets={search.targets}
          onSelect={runAction}
          onNewUnit={() =>
            search.report ? openDraft(createSheetDraft(search.report)) : search.closeResults()
          }
        />
      )}
      <div hidden={search.targets !== null}>
        <CheckInForm editor={editor} onOutcome={setOutcome} />
      </div>
      {arrivingFormation && (
        <FormationDialog
          target={arrivingFormation}
          onConfirm={(valuesById) => checkInFormation(arrivingFormation, valuesById)}
          onClose={() => setArrivingFormation(null)}
        />
      )}
      {replacingDraft && (
        <Dialog
          title={messages.replaceDraftTitle}
          confirmLabel={messages.replaceDraft}
          closeLabel={checkInMessages[language].backToForm}
          onConfirm={() => replaceDraft(replacingDraft)}
          onClose={() => setReplacingDraft(null)}
        >
          <p>{messages.replaceDraftWarning}</p>
        </Dialog>
      )}
    </div>
  );
}
