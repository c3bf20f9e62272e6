import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useApplication, useCommand, useMessages } from '../application';
import { Button } from '../components';

export function formatSharedText({ subject, text }: { subject: string; text: string }): string {
  return `${subject}\n\n${text}`;
}

export function ShareTextButton(content: { subject: string; text: string }): ReactNode {
  const { shareSheet } = useApplication().ports;
  const share = useCommand(() => shareSheet.shareText(formatSharedText(content)));
  return <Button icon={Share2} label={useMessages(logbookMessages).shareAsText} onPress={share.run} />;
}
