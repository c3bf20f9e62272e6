import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { useApplication, useCommand, useMessages } from '../application';
import { Button } from './button';

/** Passes `text` to the system's share sheet. */
export function ShareTextButton({ text, label }: { text: string; label?: string }): ReactNode {
  const { shareAsText } = useMessages(commonMessages);
  const { shareSheet } = useApplication().ports;
  const shareCommand = useCommand(() => shareSheet.shareText(text));
  return <Button icon={Share2} label={label ?? shareAsText} onPress={shareCommand.run} />;
}
