import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { createProfile, deleteProfile, getProfileDraftKey } from '../../core/profiles/profile-commands';
import { findProfile } from '../../core/profiles/profile-queries';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { commonMessages } from '../../i18n/common-messages';
import { profileMessages } from '../../i18n/profile-messages';
import {
  goBack,
  useActiveWriter,
  useAppForm,
  useCommand,
  useCoreContext,
  useCoreQuery,
  useMessages,
} from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  Banner,
  Button,
  Chip,
  DraftNotice,
  FormTextField,
  QueryScreen,
  Row,
  Screen,
  SubmitButton,
  Tile,
  useConfirm,
} from '../components';
import { NotFoundScreen } from '../shell/not-found-screen';

function RemoveProfileButton({ profile }: { profile: WriterProfile }): ReactNode {
  const messages = useMessages(profileMessages);
  const { remove } = useMessages(commonMessages);
  const context = useCoreContext();
  const requestConfirmation = useConfirm();
  const removeCommand = useCommand(async () => {
    const title = messages.confirmRemoval(profile.name);
    if (
      !(await requestConfirmation({
        title,
        message: messages.entriesUnchanged,
        confirmLabel: remove,
        isDestructive: true,
      }))
    )
      return;
    await deleteProfile(context, profile.id);
    goBack();
  });
  return (
    <Tile>
      <Button icon={Trash} label={messages.removeWriter} onPress={removeCommand.run} />
    </Tile>
  );
}

function ProfileForm({ profile }: { profile: WriterProfile | null }): ReactNode {
  const messages = useMessages(profileMessages);
  const { save } = useMessages(commonMessages);
  const context = useCoreContext();
  const executeCommand = useCommandExecutor();
  const activeWriter = useActiveWriter();
  const form = useAppForm({
    defaultValues: { name: profile?.name ?? '', role: profile?.role ?? '' },
    draftKey: getProfileDraftKey(profile?.id),
    isEdit: !!profile,
    async onSubmit(values) {
      await (profile
        ? executeCommand('updateWriter', { ...values, writer_id: profile.id })
        : createProfile(context, values));
    },
    onSuccess: goBack,
  });
  return (
    <Screen
      title={profile ? messages.editWriter : messages.addWriter}
      footer={<SubmitButton form={form} label={save} />}
    >
      <DraftNotice form={form} />
      <Tile>
        <FormTextField control={form.control} name="name" label={messages.name} autoCapitalize="words" />
        <FormTextField control={form.control} name="role" label={messages.role} />
        <Row gap="xs" isWrapping>
          {messages.rolePresets.map((role) => (
            <Chip key={role} label={role} onPress={() => form.setValue('role', role)} />
          ))}
        </Row>
      </Tile>
      {profile && <Banner message={`${messages.entriesUnchanged} ${messages.renameHint}`} />}
      {profile && profile.id !== activeWriter?.id && <RemoveProfileButton profile={profile} />}
    </Screen>
  );
}

export function NewProfileScreen(): ReactNode {
  return <ProfileForm profile={null} />;
}

export function EditProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages(profileMessages);
  // It watches no table: only this screen changes the profile, and a removal must not flash "not found".
  const query = useCoreQuery(['profile', id], [], (reader) => findProfile(reader, id));
  return (
    <QueryScreen title={messages.editWriter} query={query}>
      {(profile) => (profile ? <ProfileForm profile={profile} /> : <NotFoundScreen />)}
    </QueryScreen>
  );
}
