import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import { useForegroundColor } from './foreground-color';

export function Spinner(props: Pick<ActivityIndicatorProps, 'size' | 'aria-hidden'>): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useMessages(commonMessages).loading}
      color={useForegroundColor()}
      {...props}
    />
  );
}
