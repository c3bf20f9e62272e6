import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { importMessages } from '../../i18n/import-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useAppForm, useDeployment, useMessages } from '../application';
import {
  Button,
  DraftNotice,
  ErrorBanner,
  FormTextField,
  ProgressDialog,
  Screen,
  Text,
  Tile,
} from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { ImportPreview } from './import-preview';
import { useUnitListSource } from './use-unit-list-source';

const PASTE_FIELD_STYLE = { height: 200 };

export function ImportScreen(): ReactNode {
  const messages = useMessages(importMessages);
  const title = useMessages(shellMessages).links.import;
  const { deployment, isReadOnly } = useDeployment();
  const source = useUnitListSource();
  const pasteForm = useAppForm({
    defaultValues: { text: '' },
    draftKey: { deploymentId: deployment.id, key: 'import' },
    // The draft stays until the list is imported.
    async onSubmit({ text }) {
      source.readText(text);
      return false;
    },
  });
  const hasPastedText = useWatch({ control: pasteForm.control, name: 'text' }) !== '';

  function finishImport(): void {
    pasteForm.discardDraft();
    router.dismissTo('/announced');
  }

  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  if (source.sheets)
    return <ImportPreview sheets={source.sheets} onBack={source.closeList} onFinish={finishImport} />;
  const footer = (
    <>
      <ErrorBanner error={source.parsing.error} />
      {source.readAsWindows1252 && (
        <Button label={messages.readAsWindows1252} onPress={source.readAsWindows1252} />
      )}
      <Button
        variant={hasPastedText ? 'secondary' : 'primary'}
        icon={FileSpreadsheet}
        label={messages.chooseFile}
        onPress={source.pickFile}
      />
      {hasPastedText && <Button variant="primary" label={messages.showPreview} onPress={pasteForm.submit} />}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <DraftNotice form={pasteForm} />
      <Tile caption={messages.fileCaption}>
        <Text>{messages.fileHint}</Text>
      </Tile>
      <Tile>
        <FormTextField
          control={pasteForm.control}
          name="text"
          label={messages.pasteField}
          placeholder={messages.pastePlaceholder}
          multiline
          style={PASTE_FIELD_STYLE}
        />
      </Tile>
      <ProgressDialog operation={source.parsing} title={messages.reading} />
    </Screen>
  );
}
