import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const label = placeholder ?? t('search');
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('clearSearch')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      {...props}
      label={label}
      hideLabel
      placeholder={label}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" size={22} color="textSecondary" />}
      trailing={props.value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
