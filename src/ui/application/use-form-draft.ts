import { use, useEffect, useMemo, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { createDraftWriter } from '../../core/drafts/draft-writer';
import { readDraft, type DraftKey } from '../../core/drafts/drafts';
import { getChainHead } from '../../core/hash-chain/stored-entries';
import {
  createDraftEdits,
  getEditValues,
  pickEditedValues,
  readEditDraft,
  type DraftEdits,
} from '../../domain/drafts/edit-draft';
import { OpenDatabaseContext } from './application-context';

interface FormDraft {
  isRestored: boolean;
  /** Null unless the draft has values for fields that have changed in the record since. */
  restoreOutdatedValues: (() => void) | null;
  /** The oldest `base_seq` of the edited fields. */
  getBaseSeq: () => number;
  deleteDraft: () => Promise<void>;
}

interface DraftOptions {
  draftKey: DraftKey | null;
  /** The form's default values. Must be stable across renders. */
  initialValues: FieldValues;
  isEdit: boolean;
}

/** The values stay in the form, and its submission reports a storage failure. */
function ignoreStorageError(): undefined {}

function hasEntries(record: object): boolean {
  return Object.keys(record).length > 0;
}

/** A draft holds only the edited fields, so that the others take current default values when it is restored. */
export function useFormDraft<Values extends FieldValues>(
  { subscribe, reset, getValues }: UseFormReturn<Values>,
  { draftKey, initialValues, isEdit }: DraftOptions,
): FormDraft {
  const context = use(OpenDatabaseContext);
  const [notice, setNotice] = useState<'restored' | 'outdated' | null>(null);
  const baseRef = useRef({ values: initialValues, seq: 0 });
  const outdatedEditsRef = useRef<DraftEdits>({});
  const { deploymentId = '', key } = draftKey ?? {};
  const storage = useMemo(() => {
    if (!context || key === undefined) return null;
    const writeDraft = createDraftWriter(context, { deploymentId, key });
    return {
      async read() {
        const head = isEdit && deploymentId ? await getChainHead(context.database, deploymentId) : null;
        const draft = await readDraft(context.database, { deploymentId, key });
        return { headSeq: head?.seq ?? 0, draft: (draft ?? {}) as FieldValues };
      },
      write: (value: FieldValues | null) => writeDraft(value).catch(ignoreStorageError),
    };
  }, [context, deploymentId, key, isEdit]);

  useEffect(() => {
    if (!storage) return;
    let canRestore = true;
    let editedValues: FieldValues = {};
    storage.read().then(({ headSeq, draft }) => {
      if (!canRestore) return;
      const { currentValues, outdatedEdits } = isEdit
        ? readEditDraft(draft, initialValues)
        : { currentValues: draft, outdatedEdits: {} };
      baseRef.current.seq = headSeq;
      outdatedEditsRef.current = outdatedEdits;
      if (hasEntries(currentValues)) {
        // The read can wait for a long transaction; what was typed meanwhile takes precedence.
        reset({ ...getValues(), ...currentValues, ...editedValues }, { keepDefaultValues: true });
        setNotice('restored');
      }
      if (hasEntries(outdatedEdits)) setNotice('outdated');
    }, ignoreStorageError);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        editedValues = pickEditedValues(values, defaultValues);
        const outdatedEdits = outdatedEditsRef.current;
        const edits = { ...outdatedEdits, ...createDraftEdits(editedValues, baseRef.current, outdatedEdits) };
        const draft = isEdit ? { edits } : editedValues;
        void storage.write(hasEntries(edits) ? draft : null);
      },
    });
    return () => {
      canRestore = false;
      unsubscribe();
    };
  }, [storage, subscribe, reset, getValues, isEdit, initialValues]);

  function restoreOutdatedValues(): void {
    reset({ ...getValues(), ...getEditValues(outdatedEditsRef.current) }, { keepDefaultValues: true });
    setNotice('restored');
  }

  return {
    isRestored: notice !== null,
    restoreOutdatedValues: notice === 'outdated' ? restoreOutdatedValues : null,
    getBaseSeq() {
      const editedValues = pickEditedValues(getValues(), initialValues);
      const edits = createDraftEdits(editedValues, baseRef.current, outdatedEditsRef.current);
      return Math.min(baseRef.current.seq, ...Object.values(edits).map(({ base_seq }) => base_seq));
    },
    async deleteDraft() {
      setNotice(null);
      outdatedEditsRef.current = {};
      await storage?.write(null);
    },
  };
}
