import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { spacing, typography, useAppTheme } from '../theme';
import { Field, useInputBoxStyle, type FieldProps } from './Field';
import { SheetPhaseContext } from './Sheet';

export interface TextFieldProps extends FieldProps, TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A portal delivers `value` one commit late, and the native input would revert each keystroke. */
function useTypedText(value: string | undefined): [string | undefined, (text: string) => void] {
  const [typed, setTyped] = useState({ value, text: value });
  if (typed.value !== value) setTyped({ value, text: value });
  return [typed.text, (text) => setTyped({ value, text })];
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, leading, trailing, autoFocus, ...inputProps } = props;
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useTypedText(props.value);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isFocused });
  const sheetPhase = useContext(SheetPhaseContext);
  const inputRef = useRef<Pick<TextInput, 'focus'> | null | undefined>(null);
  // A sheet moves above the keyboard only for its own input component.
  const Input = sheetPhase ? BottomSheetTextInput : TextInput;

  // Focusing any earlier would make the keyboard race the sheet's opening animation.
  useEffect(() => {
    if (!autoFocus || sheetPhase !== 'open') return;
    if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={boxStyle}>
        {leading}
        <Input
          ref={(input: typeof inputRef.current) => {
            inputRef.current = input;
          }}
          aria-label={label}
          autoFocus={autoFocus && !sheetPhase}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            props.onChangeText?.(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { color: colors.text },
            props.style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'stretch',
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minWidth: 0,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: { maxHeight: 180, minHeight: 88, textAlignVertical: 'top' },
});
