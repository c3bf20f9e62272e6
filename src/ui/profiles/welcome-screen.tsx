import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { createProfile, getProfileDraftKey } from '../../core/profiles/profile-commands';
import { aboutMessages } from '../../i18n/about-messages';
import { commonMessages } from '../../i18n/common-messages';
import { profileMessages } from '../../i18n/profile-messages';
import { useAppForm, useCoreContext, useMessages } from '../application';
import {
  Banner,
  FormTextField,
  ListRow,
  Screen,
  SubmitButton,
  Text,
  ThemeSwitchButton,
  Tile,
} from '../components';

/** Vehicles may already be waiting at first start, so it asks for a name only. */
export function WelcomeScreen(): ReactNode {
  const messages = useMessages(profileMessages);
  const common = useMessages(commonMessages);
  const { unofficialNotice } = useMessages(aboutMessages);
  const context = useCoreContext();
  const form = useAppForm({
    defaultValues: { name: '' },
    draftKey: getProfileDraftKey(),
    onSubmit: (values) => createProfile(context, values),
  });
  return (
    <Screen
      title={messages.welcomeTitle}
      onBack={null}
      actions={<ThemeSwitchButton />}
      footer={<SubmitButton form={form} label={common.continue} />}
    >
      <Tile>
        <Text variant="title">{messages.welcomeQuestion}</Text>
        <FormTextField
          control={form.control}
          name="name"
          label={messages.name}
          hint={messages.welcomeHint}
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.submit()}
        />
      </Tile>
      <ListRow
        icon={ArchiveRestore}
        title={messages.restoreBackup}
        subtitle={messages.restoreHint}
        onPress={() => router.navigate('/restore')}
      />
      <Banner message={unofficialNotice} />
    </Screen>
  );
}
