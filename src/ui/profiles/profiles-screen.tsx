import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { listProfiles } from '../../core/profiles/profile-queries';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { profileMessages } from '../../i18n/profile-messages';
import {
  useActiveWriter,
  useCommand,
  useCoreQuery,
  useMessages,
  useOptionalDeployment,
  useToast,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  Text,
  VirtualList,
} from '../components';

export function ProfilesScreen(): ReactNode {
  const messages = useMessages(profileMessages);
  const executeCommand = useCommandExecutor();
  const activeWriter = useActiveWriter();
  const selection = useOptionalDeployment();
  const showToast = useToast();
  const profiles = useCoreQuery(['profiles'], ['writer_profiles'], listProfiles);
  const handoverCommand = useCommand(async ({ id, name }: WriterProfile) => {
    await executeCommand('handOverShift', { writer_id: id });
    if (selection && !selection.isReadOnly) router.replace('/handover');
    else showToast({ message: messages.nowOnDuty(name) });
  });

  function renderProfile(profile: WriterProfile): ReactNode {
    const isActive = profile.id === activeWriter?.id;
    return (
      <ListRow
        title={profile.name}
        subtitle={profile.role}
        onPress={isActive ? undefined : () => handoverCommand.run(profile)}
        trailing={
          isActive ? (
            <Badge tone="selected" icon={UserPen} label={messages.onDuty} />
          ) : (
            <Text variant="label">{activeWriter ? messages.handOver : messages.select}</Text>
          )
        }
        action={
          <IconButton
            icon={Pencil}
            label={messages.editNamedWriter(profile.name)}
            onPress={() => router.navigate(`/profile/${profile.id}`)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={messages.title}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={messages.addWriter}
          onPress={() => router.navigate('/profile/new')}
        />
      }
    >
      <VirtualList
        query={profiles}
        getKey={({ id }) => id}
        renderItem={renderProfile}
        header={<Banner message={activeWriter ? messages.listHint : messages.welcomeQuestion} />}
        empty={<EmptyState icon={UserPen} title={messages.noWriters} />}
      />
    </Screen>
  );
}
