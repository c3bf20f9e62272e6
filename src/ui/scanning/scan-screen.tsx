import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { scanMessages } from '../../i18n/scan-messages';
import { useDeployment, useMessages } from '../application';
import { continueConvoy, useConvoyValues } from '../check-in/convoy-parameters';
import { Badge, Button, ErrorBanner, ProgressBar, Row, Screen, Text, Tile } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { CameraView } from './camera-view';
import { LinkField } from './link-field';
import { useSheetScanner } from './use-sheet-scanner';

function PartProgress({ receivedParts }: { receivedParts: readonly boolean[] }): ReactNode {
  const receivedCount = receivedParts.filter(Boolean).length;
  const label = useMessages(scanMessages).progress(receivedCount, receivedParts.length);
  return (
    <Tile>
      <Text variant="heading" aria-live="polite">
        {label}
      </Text>
      <ProgressBar fraction={receivedCount / receivedParts.length} label={label} />
      <Row gap="xs" isWrapping>
        {receivedParts.map((isReceived, index) => (
          <Badge
            key={index}
            label={String(index + 1)}
            icon={isReceived ? Check : QrCode}
            tone={isReceived ? 'selected' : 'neutral'}
          />
        ))}
      </Row>
    </Tile>
  );
}

export function ScanScreen(): ReactNode {
  const messages = useMessages(scanMessages);
  const { isReadOnly } = useDeployment();
  const { receivedParts, ...scanner } = useSheetScanner();
  const convoyValues = useConvoyValues();
  if (isReadOnly) return <ReadOnlyScreen title={messages.title} />;
  const footer = (
    <>
      <ErrorBanner error={scanner.error} />
      <Button
        icon={PenLine}
        label={messages.enterByHand}
        onPress={() => continueConvoy('/check-in', convoyValues)}
      />
    </>
  );
  return (
    <Screen title={messages.title} footer={footer}>
      <CameraView onScan={scanner.addCameraText} hasInstruction={receivedParts.length === 0} />
      {receivedParts.length > 0 && <PartProgress receivedParts={receivedParts} />}
      <Tile>
        <LinkField onSubmit={scanner.addText} />
      </Tile>
      {scanner.identityDialog}
    </Screen>
  );
}
