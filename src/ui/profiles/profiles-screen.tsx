import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { listProfiles } from '../../core/profiles/profile-queries';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { handoverMessages } from '../../i18n/handover-messages';
import { profileMessages } from '../../i18n/profile-messages';
import {
  useActiveWriter,
  useAppForm,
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
  DraftNotice,
  EmptyState,
  FormError,
  FormTextField,
  IconButton,
  ListRow,
  Screen,
  Text,
  Tile,
  VirtualList,
} from '../components';

export function ProfilesScreen(): ReactNode {
  const messages = useMessages(profileMessages);
  const { noteLabel } = useMessages(handoverMessages);
  const executeCommand = useCommandExecutor();
  const activeWriter = useActiveWriter();
  const selection = useOptionalDeployment();
  const showToast = useToast();
  const profiles = useCoreQuery(['profiles'], ['writer_profiles'], listProfiles);
  const deploymentId = selection && !selection.isReadOnly ? selection.deployment.id : null;
  const form = useAppForm<{ note: string }, unknown, WriterProfile>({
    defaultValues: { note: '' },
    draftKey: deploymentId === null ? null : { deploymentId, key: 'handover' },
    onSubmit: ({ note }, nextWriter) =>
      executeCommand('handOverShift', { writer_id: nextWriter?.id ?? '', note }),
    onSuccess(_receipt, nextWriter) {
      if (deploymentId) router.replace('/handover');
      else showToast({ message: messages.nowOnDuty(nextWriter?.name ?? '') });
    },
  });
  const header = (
    <>
      <DraftNotice form={form} />
      {deploymentId !== null && activeWriter && (profiles.data?.length ?? 0) > 1 && (
        <Tile>
          <FormTextField control={form.control} name="note" label={noteLabel} multiline />
        </Tile>
      )}
      <Banner message={activeWriter ? messages.listHint : messages.welcomeQuestion} />
      <FormError form={form} />
    </>
  );

  function renderProfile(profile: WriterProfile): ReactNode {
    const isActive = profile.id === activeWriter?.id;
    return (
      <ListRow
        title={profile.name}
        subtitle={profile.role}
        onPress={isActive ? undefined : () => form.submit(profile)}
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
        header={header}
        empty={<EmptyState icon={UserPen} title={messages.noWriters} />}
      />
    </Screen>
  );
}
