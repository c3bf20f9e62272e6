import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { backupMessages } from '../../i18n/backup-messages';
import { useMessages } from '../application';
import { IconButton, TextField, type TextFieldProps } from '../components';

export function PasswordField(props: TextFieldProps): ReactNode {
  const messages = useMessages(backupMessages);
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      hasBorder
      icon={isVisible ? EyeOff : Eye}
      label={isVisible ? messages.hidePassword : messages.showPassword}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      spellCheck={false}
      trailing={visibilityButton}
    />
  );
}
