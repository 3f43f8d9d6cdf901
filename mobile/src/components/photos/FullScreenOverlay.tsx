import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal, ThemeProvider } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../domain/marks';
import { darkTheme, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useBackButton } from '../useBackButton';

const FADE_DURATION_MS = 150;

interface FullScreenOverlayProps {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
  /** Receives the size of the space between the header and the footer. */
  children: (bounds: Size) => ReactNode;
}

/** A black screen above everything else, sheets included. It is open while mounted. */
export function FullScreenOverlay(props: FullScreenOverlayProps): ReactElement {
  const { title, onClose } = props;
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const [bounds, setBounds] = useState<Size | null>(null);
  const frameStyle = {
    backgroundColor: darkTheme.colors.overlay,
    paddingBottom: insets.bottom,
    paddingTop: insets.top,
  };

  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <ThemeProvider theme={darkTheme}>
        <StatusBar style="light" />
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, frameStyle]}
        >
          <Row gap={0} style={styles.header}>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
            <Text variant="section" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
          </Row>
          <View
            testID="photo-bounds"
            style={styles.body}
            onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
          >
            {bounds && props.children(bounds)}
          </View>
          <Column style={styles.footer}>{props.footer}</Column>
        </Animated.View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: spacing.xs, paddingRight: spacing.lg },
  fill: { flex: 1 },
  body: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
