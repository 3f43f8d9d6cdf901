import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal, ThemeProvider } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { darkTheme, radius, spacing, touchTarget, useAppTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { toneIcons } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export interface ToastOptions {
  message: string;
  tone?: Exclude<Tone, 'neutral'>;
  action?: Action;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({
  message,
  tone,
  action,
  onClose,
}: ToastOptions & { onClose: () => void }): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { backgroundColor: colors.inset, bottom: bottom + BOTTOM_OFFSET }]}
    >
      <View role="status" style={styles.content}>
        {tone && <Icon name={toneIcons[tone]} size={22} color={tone} />}
        <Text variant="secondary" color="text">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Portal>
          <ThemeProvider theme={darkTheme}>
            <Toast {...toast} onClose={() => setToast(null)} />
          </ThemeProvider>
        </Portal>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a short notice, replacing the previous one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    left: spacing.lg,
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    // Presses reach the content underneath, except on the action.
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
});
