import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listPhoneNumbers } from '../../domain/input/phone-numbers';
import { commonMessages } from '../../i18n/common-messages';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { useApplication, useMessages } from '../application';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface PhoneLinkProps {
  /** A phone field as it was typed. */
  phone: string | null | undefined;
  /** Only a button for the first number, as the `action` of a row. */
  isCompact?: boolean;
}

const styles = StyleSheet.create({
  links: { maxWidth: '100%', columnGap: SPACING.lg },
  link: {
    minHeight: TARGET_SIZES.standard,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  number: { textDecorationLine: 'underline' },
});

/** Opens the system's dialer. A `phone` without a number is rendered as plain text. */
export function PhoneLink({ phone, isCompact }: PhoneLinkProps): ReactNode {
  const { deviceControls } = useApplication().ports;
  const { call } = useMessages(commonMessages);
  const numbers = listPhoneNumbers(phone ?? '');
  const [firstNumber] = numbers;
  if (!firstNumber) return !!phone && !isCompact && <Text variant="strong">{phone}</Text>;
  if (isCompact) {
    const { text, dialString } = firstNumber;
    return (
      <IconButton icon={Phone} label={call(text)} onPress={() => deviceControls.openDialer(dialString)} />
    );
  }
  return (
    <Row gap={0} isWrapping style={styles.links}>
      {numbers.map(({ text, dialString }, index) => (
        <Touchable
          key={index}
          aria-label={call(text)}
          onPress={() => deviceControls.openDialer(dialString)}
          style={styles.link}
        >
          <Icon icon={Phone} size={20} />
          <Text variant="strong" style={styles.number}>
            {numbers.length === 1 ? phone : text}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
