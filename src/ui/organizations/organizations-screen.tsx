import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { getNextColor, listOfferedOrganizations } from '../../domain/organizations/organization';
import { organizationMessages } from '../../i18n/organization-messages';
import { useMessages } from '../application';
import { Button, ListRow, OrganizationBadge, Screen, VirtualList } from '../components';
import { OrganizationDialog, type EditedOrganization } from './organization-dialog';
import { useOrganizationsQuery } from './use-organizations';

export function OrganizationsScreen(): ReactNode {
  const messages = useMessages(organizationMessages);
  const query = useOrganizationsQuery();
  const [editedOrganization, setEditedOrganization] = useState<EditedOrganization | null>(null);
  const addOrganization = (): void =>
    setEditedOrganization({ name: '', abbreviation: '', color: getNextColor(query.data?.length ?? 0) });
  return (
    <Screen
      title={messages.title}
      isScrollable={false}
      footer={<Button variant="primary" icon={Plus} label={messages.add} onPress={addOrganization} />}
    >
      <VirtualList
        query={{ ...query, data: query.data && listOfferedOrganizations(query.data) }}
        getKey={({ id }) => id}
        empty={null}
        renderItem={(organization) => (
          <ListRow
            title={organization.name}
            leading={<OrganizationBadge {...organization} />}
            onPress={() => setEditedOrganization(organization)}
          />
        )}
      />
      {editedOrganization && (
        <OrganizationDialog organization={editedOrganization} onClose={() => setEditedOrganization(null)} />
      )}
    </Screen>
  );
}
