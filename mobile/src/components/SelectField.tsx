import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Field, useInputBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  value: Value | undefined;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value>(props: SelectFieldProps<Value>): ReactElement {
  const { label, value, options } = props;
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(props.error), isFocused: isOpen });
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? props.placeholder ?? t('choose');
  return (
    <Field label={label} hideLabel={props.hideLabel} hint={props.hint} error={props.error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        disabled={props.disabled}
        onPress={() => setIsOpen(true)}
        style={boxStyle}
      >
        {selectedOption?.icon && <Icon name={selectedOption.icon} size={22} color="primary" />}
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        {!props.disabled && <Icon name="chevron-down" color="textSecondary" />}
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={props.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.sm } });
