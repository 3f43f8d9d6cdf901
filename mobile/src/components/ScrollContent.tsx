import { useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../theme';
import { ScreenLayoutContext } from './Screen';
import type { PressHandler } from './useExclusivePress';
import { useRefreshControl } from './useRefreshControl';

/** Leaves room for a field's error message between the focused input and the keyboard. */
export const INPUT_CLEARANCE = 56;

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: PressHandler;
}

/** The scrolling body of a `Screen`. Keeps the focused input above the keyboard and the footer. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  children,
  ...props
}: ScrollContentProps): ReactElement {
  const { bottomInset, footerHeight } = useContext(ScreenLayoutContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.grow, { paddingBottom: bottomInset }]}
      {...props}
    >
      <View style={[styles.grow, styles.content, contentContainerStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});
