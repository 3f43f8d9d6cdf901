import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '../../components';
import { Field, useInputBoxStyle } from '../../components/Field';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

function DigitBox(props: { digit?: string; isFocused: boolean; hasError: boolean }): ReactElement {
  const boxStyle = useInputBoxStyle(props);
  return (
    <View style={[boxStyle, styles.box]}>
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {props.digit}
      </Text>
    </View>
  );
}

/** One box per digit, over a single invisible input so that paste and autofill work. */
export function CodeField({ label, value, error, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hideLabel error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isFocused={isFocused && index === value.length}
              hasError={error !== undefined}
            />
          ))}
        </Row>
        <TextInput
          aria-label={label}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
