// The library's own background and handle are screen reader stops with fixed English labels.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme } from '../theme';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', borderRadius: 2, height: 4, marginVertical: 10, width: 40 },
});
