import { Image } from 'expo-image';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignaturePadHandle } from '../../adapters/types';
import { Button, Card, Row, Text } from '../../components';
import { Field } from '../../components/Field';
import { useAdapters } from '../../providers/AdaptersProvider';
import { lightTheme, radius, spacing, touchTarget, useAppTheme } from '../../theme';

/** The ink is dark in both colour schemes, so the pad is always light. */
const PAD_COLORS = lightTheme.colors;

interface SignatureFieldProps {
  title: string;
  padLabel: string;
  isOptional?: boolean;
  /** A PNG data URI, or null. */
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
  onDrawingChange: (isDrawing: boolean) => void;
  /** Shown between the title and the pad. */
  children?: ReactNode;
}

export function SignatureField(props: SignatureFieldProps): ReactElement {
  const { title, padLabel, value, error, onChange } = props;
  const { t } = useTranslation(['inspection', 'common']);
  const { colors } = useAppTheme();
  const { SignaturePad } = useAdapters();
  const padRef = useRef<SignaturePadHandle>(null);
  // A signature from the draft is shown as an image, since a pad cannot continue it.
  const [restoredValue, setRestoredValue] = useState(value);
  const [isDrawing, setIsDrawing] = useState(false);

  function clear(): void {
    padRef.current?.clear();
    setRestoredValue(null);
    onChange(null);
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.titleRow}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {value ? (
          <View style={styles.clearButton}>
            <Button
              variant="text"
              label={t('signature.clear')}
              accessibilityLabel={`${padLabel}: ${t('signature.clear')}`}
              onPress={clear}
            />
          </View>
        ) : null}
        {!value && props.isOptional && <Text variant="secondary">{t('common:optional')}</Text>}
      </Row>
      {props.children}
      <Field label={padLabel} hideLabel error={error}>
        <View style={[styles.pad, { borderColor: error ? colors.error : PAD_COLORS.inset }]}>
          <View aria-hidden style={styles.guide}>
            {!value && !isDrawing && (
              <Text variant="secondary" style={styles.hint}>
                {t('signature.signHere')}
              </Text>
            )}
          </View>
          {restoredValue ? (
            <Image
              source={restoredValue}
              contentFit="contain"
              alt={padLabel}
              style={styles.image}
            />
          ) : (
            <SignaturePad
              ref={padRef}
              accessibilityLabel={padLabel}
              penColor={PAD_COLORS.ink}
              onChange={onChange}
              onDrawingChange={(isFingerDown) => {
                setIsDrawing(isFingerDown);
                props.onDrawingChange(isFingerDown);
              }}
            />
          )}
        </View>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  titleRow: { marginBottom: -spacing.md, minHeight: touchTarget.minimum },
  clearButton: { marginRight: -spacing.sm },
  pad: {
    backgroundColor: PAD_COLORS.inset,
    borderRadius: radius.control,
    borderWidth: 1,
    height: 140,
    overflow: 'hidden',
  },
  guide: {
    alignItems: 'center',
    borderBottomColor: PAD_COLORS.border,
    borderBottomWidth: 1,
    bottom: spacing.xl,
    justifyContent: 'center',
    left: spacing.md,
    position: 'absolute',
    right: spacing.md,
    top: spacing.xl,
  },
  hint: { color: PAD_COLORS.textSecondary },
  image: { flex: 1 },
});
