import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, radius, spacing, touchTarget, type Tone } from '../theme';
import { toneIcons } from './Banner';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar, or the main button of a sheet. */
const MIN_BOTTOM_OFFSET = 88;
const FADE_DURATION_MS = 150;

export interface ToastOptions {
  message: string;
  tone?: Exclude<Tone, 'neutral'>;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  /** From the bottom of the window to the top of the focused screen's footer. */
  footerOffset: number;
  onClose: () => void;
}

/** Dark in both colour schemes. Presses reach the content underneath, except on the action. */
export function Toast(props: ToastProps): ReactElement {
  const { message, tone, action, footerOffset, onClose } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <ThemeProvider theme={darkTheme}>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        pointerEvents="box-none"
        style={[
          styles.anchor,
          { bottom: Math.max(bottom + MIN_BOTTOM_OFFSET, footerOffset + spacing.md) },
        ]}
      >
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          pointerEvents="box-none"
          style={styles.toast}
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
      </KeyboardStickyView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  anchor: { left: spacing.lg, position: 'absolute', right: spacing.lg },
  toast: {
    alignItems: 'center',
    backgroundColor: darkTheme.colors.inset,
    borderColor: darkTheme.colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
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
