import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { useMessages } from '../application';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { memoizeControl } from './memoize-control';
import { TextInput, type TextInputProps } from './text-input';

const styles = StyleSheet.create({
  input: { paddingLeft: 42 },
  clearableInput: { paddingRight: TARGET_SIZES.standard },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});

export const SearchField = memoizeControl(function SearchField(inputProps: TextInputProps): ReactNode {
  const messages = useMessages(commonMessages);
  const hasText = inputProps.value !== '';
  return (
    <Row>
      <TextInput
        role="searchbox"
        placeholder={inputProps.label}
        autoCapitalize="none"
        enterKeyHint="search"
        {...inputProps}
        style={[styles.input, hasText && styles.clearableInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={22} color="secondaryText" />
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label={messages.clearSearch} onPress={() => inputProps.onChange('')} />
        </View>
      )}
    </Row>
  );
});
