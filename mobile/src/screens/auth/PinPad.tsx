import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../components';
import { fontFamily, radius, spacing, useAppTheme } from '../../theme';

interface PinPadProps {
  keyHeight: number;
  canSubmit: boolean;
  isSubmitting: boolean;
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => unknown;
}

export function PinPad({ canSubmit, isSubmitting, ...props }: PinPadProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useAppTheme();
  const disabled = props.disabled || isSubmitting;
  const keyStyle = [styles.key, { height: props.keyHeight }];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={disabled}
        onPress={() => props.onDigit(digit)}
        style={[keyStyle, { backgroundColor: colors.inset }]}
      >
        <Text maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row
      wrap
      gap={spacing.md}
      justify="space-between"
      style={[styles.pad, props.disabled && styles.dimmed]}
    >
      {[...'123456789'].map(renderDigit)}
      <Touchable
        aria-label={t('pin.deleteDigit')}
        disabled={disabled}
        onPress={props.onDelete}
        style={keyStyle}
      >
        <Icon name="backspace-outline" size={28} />
      </Touchable>
      {renderDigit('0')}
      <Touchable
        aria-label={t('pin.submit')}
        aria-busy={isSubmitting}
        disabled={disabled || !canSubmit}
        onPress={props.onSubmit}
        style={[keyStyle, { backgroundColor: canSubmit ? colors.primary : colors.divider }]}
      >
        {isSubmitting ? (
          <ActivityIndicator color={colors.onAccent} />
        ) : (
          <Icon name="arrow-right" size={28} color={canSubmit ? 'onAccent' : 'textSecondary'} />
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: 'center', maxWidth: 296, width: '100%' },
  dimmed: { opacity: 0.4 },
  key: {
    alignItems: 'center',
    borderRadius: radius.sheet,
    justifyContent: 'center',
    width: '29%',
  },
  digit: { fontFamily: fontFamily.medium, fontSize: 28, lineHeight: 36 },
});
