import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../theme';
import { useToastClearance } from './ToastProvider';

/** What the scrolling content of a `Screen` has to keep clear of. */
export const ScreenLayoutContext = createContext({ bottomInset: 0, footerHeight: 0 });

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const layout = footer ? { bottomInset: 0, footerHeight } : { bottomInset, footerHeight: 0 };
  useToastClearance(layout.footerHeight + (tabBarHeight ?? bottomInset));
  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: spacing.md + bottomInset,
  };
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      <View style={styles.fill}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <View
            style={[styles.footer, footerStyle]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
