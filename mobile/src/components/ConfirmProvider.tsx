import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { radius, spacing, useAppTheme } from '../theme';
import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

function ConfirmDialog({ title, message, onAnswer, ...props }: ConfirmRequest): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <View role="alertdialog" aria-label={title} style={styles.container}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            <Column gap={spacing.sm} style={styles.buttons}>
              <Button
                label={props.confirmLabel}
                tone={props.destructive ? 'error' : 'primary'}
                onPress={() => onAnswer(true)}
              />
              <Button
                label={props.cancelLabel ?? t('cancel')}
                variant="outlined"
                onPress={() => onAnswer(false)}
              />
            </Column>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const request: ConfirmRequest = {
        ...options,
        onAnswer: (isConfirmed) => {
          setRequests((pending) => pending.filter((other) => other !== request));
          resolve(isConfirmed);
        },
      };
      setRequests((pending) => [...pending, request]);
    });
  }, []);
  return (
    <ConfirmContext value={confirm}>
      {children}
      {requests[0] && <ConfirmDialog {...requests[0]} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    maxHeight: '90%',
    maxWidth: 400,
    width: '88%',
  },
  container: { flexShrink: 1 },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { paddingTop: spacing.lg },
});
