import { use, useEffect, useMemo, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { createDraftWriter } from '../../core/drafts/draft-writer';
import { readDraft, type DraftKey } from '../../core/drafts/drafts';
import { OpenDatabaseContext } from './application-context';

interface FormDraft {
  isRestored: boolean;
  deleteDraft: () => Promise<void>;
}

/** A draft holds only the edited fields, so that the others take current default values when it is restored. */
function pickEditedValues(values: FieldValues, defaultValues: FieldValues = {}): FieldValues | null {
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return editedEntries.length > 0 ? Object.fromEntries(editedEntries) : null;
}

/** The values stay in the form, and its submission reports a storage failure. */
function ignoreStorageError(): void {}

export function useFormDraft<Values extends FieldValues>(
  { subscribe, reset, getValues }: UseFormReturn<Values>,
  draftKey: DraftKey | null,
): FormDraft {
  const context = use(OpenDatabaseContext);
  const [isRestored, setIsRestored] = useState(false);
  const { deploymentId = '', key } = draftKey ?? {};
  const storage = useMemo(() => {
    if (!context || key === undefined) return null;
    const writeDraft = createDraftWriter(context, { deploymentId, key });
    return {
      read: () => readDraft(context.database, { deploymentId, key }).catch(ignoreStorageError),
      write: (value: FieldValues | null) => writeDraft(value).catch(ignoreStorageError),
    };
  }, [context, deploymentId, key]);

  useEffect(() => {
    if (!storage) return;
    let canRestore = true;
    let editedValues: FieldValues | null = null;
    void storage.read().then((draft) => {
      if (!draft || !canRestore) return;
      // The read can wait for a long transaction; what was typed meanwhile takes precedence.
      reset({ ...getValues(), ...draft, ...editedValues }, { keepDefaultValues: true });
      setIsRestored(true);
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        editedValues = pickEditedValues(values, defaultValues);
        void storage.write(editedValues);
      },
    });
    return () => {
      canRestore = false;
      unsubscribe();
    };
  }, [storage, subscribe, reset, getValues]);

  return {
    isRestored,
    async deleteDraft() {
      setIsRestored(false);
      await storage?.write(null);
    },
  };
}
