import { router } from 'expo-router';
import UserPen from 'lucide-react-native/icons/user-pen';
import { memo, type ReactNode } from 'react';
import { shellMessages } from '../../i18n/shell-messages';
import { AlertHost } from '../alerts/alert-host';
import { useActiveWriter, useMessages, useOptionalDeployment } from '../application';
import { Header, HeaderIndicator } from '../components';
import { ServerIndicator } from '../share/server-indicator';
import { ReportCountdown } from '../situation-reports/report-countdown';
import { DeploymentBanners } from './deployment-banners';
import { isTabName } from './routes';

/** Example: `Alex E.` */
function abbreviateName(name: string): string {
  return name.replace(/ (\p{L})\p{L}{2}\S*$/u, ' $1.');
}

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

export function TabHeader({ routeName }: { routeName: string }): ReactNode {
  const messages = useMessages(shellMessages);
  return (
    <>
      <Header
        title={messages.tabs[isTabName(routeName) ? routeName : 'dashboard']}
        actions={<HeaderIndicators />}
      />
      <DeploymentBanners />
      <AlertHost />
    </>
  );
}
