import { router } from 'expo-router';
import UserPen from 'lucide-react-native/icons/user-pen';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { abbreviateName } from '../../domain/profiles/abbreviate-name';
import { shellMessages } from '../../i18n/shell-messages';
import { AlertHost } from '../alerts/alert-host';
import { useActiveWriter, useMessages, useOptionalDeployment } from '../application';
import { Column, ErrorBanner, Header, HeaderIndicator } from '../components';
import { ServerIndicator } from '../share/server-indicator';
import { ReportCountdown } from '../situation-reports/report-countdown';
import { DeploymentBanners } from './deployment-banners';
import { ErrorBoundary } from './error-boundary';
import { isTabName } from './routes';

const HeaderIndicators = memo(function HeaderIndicators(): ReactNode {
  const messages = useMessages(shellMessages);
  const writerName = useActiveWriter()?.name ?? messages.noWriter;
  const hasDeployment = useOptionalDeployment() !== null;
  return (
    <>
      <ServerIndicator />
      {hasDeployment && <ReportCountdown />}
      <HeaderIndicator
        icon={UserPen}
        text={abbreviateName(writerName)}
        label={messages.writer(writerName)}
        onPress={() => router.navigate('/profiles')}
      />
    </>
  );
});

const HeaderBanners = memo(function HeaderBanners(): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <Column gap="gap" style={{ paddingLeft: left, paddingRight: right }}>
      <DeploymentBanners />
      <AlertHost />
      {/* Adds a gap after the last banner, and none without a banner. */}
      <View />
    </Column>
  );
});

export const TabHeader = memo(function TabHeader({ routeName }: { routeName: string }): ReactNode {
  const messages = useMessages(shellMessages);
  const title = messages.tabs[isTabName(routeName) ? routeName : 'dashboard'];
  return (
    <ErrorBoundary
      renderFallback={(onRetry) => (
        <>
          <Header title={title} />
          <ErrorBanner error={{ code: 'unexpected', parameters: {} }} onRetry={onRetry} />
        </>
      )}
    >
      <Header title={title} actions={<HeaderIndicators />} />
      <HeaderBanners />
    </ErrorBoundary>
  );
});
