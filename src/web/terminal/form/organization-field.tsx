/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { setOrganization } from '../../../domain/check-in/form-updates';
import { searchOrganizations } from '../../../domain/organizations/search-organizations';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { useMessages } from '../../shared/preferences';
import { TextField } from '../../shared/text-field';
import type { DraftEditor } from './use-draft-editor';

export function OrganizationField({
  editor: { draft, config, errors, updateDraft },
}: {
  editor: DraftEditor;
}): ComponentChildren {
  const { fields } = useMessages(checkInFormMessages);
  const query = config.organizations.some(({ name }) => name === draft.org) ? '' : draft.org;
  const changeOrganization = (org: string): void =>
    updateDraft(setOrganization(draft, org, config.organizations));
  return (
    <>
      <TextField
        label={fields.org}
        autoCapitalize="words"
        value={draft.org}
        error={errors.org}
        onChange={changeOrganization}
      />
      <div className="chips">
        {searchOrganizations(query, config.organizations).map(({ id, name, abbreviation }) => (
          <button
            key={id}
            type="button"
            aria-label={`${abbreviation}, ${name}`}
            aria-pressed={name === draft.org}
            onClick={() => changeOrganization(name)}
          >
            {query ? name : abbreviation}
          </button>
        ))}
      </div>
    </>
  );
}
