/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { checkInMessages } from '../../../i18n/check-in-messages';
import { scanMessages } from '../../../i18n/scan-messages';
import { Banner } from '../../shared/banner';
import { useGate } from '../use-gate';
import type { DraftEditor } from './use-draft-editor';

/** Banners for the source of the prefilled values: `announcement`, `previousUnit` or `sheet`. */
export function DraftNotices({ editor: { draft, updateDraft } }: { editor: DraftEditor }): ComponentChildren {
  const { state, language } = useGate();
  const messages = { ...scanMessages[language], ...checkInMessages[language] };

  function renderLink(
    field: 'announcement' | 'previousUnit',
    formatTitle: (name: string) => string,
  ): ComponentChildren {
    const detachButton = (
      <button type="button" className="plain link" onClick={() => updateDraft({ [field]: null })}>
        {messages.detachAnnouncement}
      </button>
    );
    return (
      draft[field] && <Banner tone="neutral" title={formatTitle(draft[field].name)} action={detachButton} />
    );
  }

  return (
    <>
      {renderLink('announcement', messages.announcedArrival)}
      {renderLink('previousUnit', messages.repeatedStay)}
      {draft.sheet?.isExercise && !state.deployment?.is_exercise && (
        <Banner tone="warning" title={messages.exerciseTitle}>
          {messages.exerciseWarning}
        </Banner>
      )}
      {draft.sheet?.isTemplate && (
        <Banner tone="warning" title={messages.templateTitle}>
          {messages.templateWarning}
        </Banner>
      )}
    </>
  );
}
