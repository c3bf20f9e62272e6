import { useState, type ReactNode } from 'react';
import { scanMessages } from '../../i18n/scan-messages';
import { useMessages } from '../application';
import { Button, TextField } from '../components';

/** A single change of this length is a paste. A keyboard scanner types, and ends with Enter. */
const MIN_PASTE_LENGTH = 80;

/** Takes the focus without the on-screen keyboard, so a keyboard scanner needs no tap and the camera stays visible. */
export function LinkField({ onSubmit }: { onSubmit: (text: string) => void }): ReactNode {
  const messages = useMessages(scanMessages);
  const [text, setText] = useState('');

  function submitText(submittedText: string): void {
    setText('');
    if (submittedText.trim()) onSubmit(submittedText);
  }

  return (
    <TextField
      label={messages.linkField}
      placeholder={messages.linkPlaceholder}
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      submitBehavior="submit"
      blurOnSubmit={false}
      value={text}
      onChange={(newText) =>
        newText.length - text.length >= MIN_PASTE_LENGTH ? submitText(newText) : setText(newText)
      }
      onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      trailing={!!text && <Button label={messages.readLink} onPress={() => submitText(text)} />}
    />
  );
}
