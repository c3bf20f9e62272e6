import type { ReactNode } from 'react';
import packageJson from '../../../package.json';
import { aboutMessages } from '../../i18n/about-messages';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import {
  AppLogo,
  Banner,
  Column,
  layoutStyles,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Text,
  Tile,
} from '../components';

export function AboutScreen(): ReactNode {
  const messages = useMessages(aboutMessages);
  const { appName } = useMessages(commonMessages);
  return (
    <Screen title={messages.title}>
      <Tile>
        <Row gap="md">
          <AppLogo />
          <Column gap="gap" style={layoutStyles.fill}>
            <Text variant="heading">{appName}</Text>
            <Text variant="detail" color="secondaryText">
              {messages.version(packageJson.version)}
            </Text>
          </Column>
        </Row>
        <Text>{messages.summary}</Text>
      </Tile>
      <Banner message={messages.unofficialNotice} />
      <SectionHeader title={messages.creditsTitle} />
      {messages.credits.map(({ source, usage }) => (
        <ListRow key={source} title={source} subtitle={usage} />
      ))}
    </Screen>
  );
}
