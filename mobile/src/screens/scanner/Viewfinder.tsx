import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Column, IconButton, Row, Text } from '../../components';
import { useAdapters } from '../../providers/AdaptersProvider';
import { darkTheme, radius, spacing } from '../../theme';

const { colors } = darkTheme;

interface ViewfinderProps {
  /** Replaces the hint. */
  problem: string | null;
  onScan: (text: string) => void;
  onClose: () => void;
}

/** The full-screen camera preview with its frame, hint and torch. */
export function Viewfinder({ problem, onScan, onClose }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { Scanner } = useAdapters();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar style="light" />
      <View style={styles.screen}>
        <View style={StyleSheet.absoluteFill}>
          <Scanner isTorchOn={isTorchOn} onScan={onScan} />
        </View>
        <Row gap={0} style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
          <Text variant="section" role="heading">
            {t('title')}
          </Text>
        </Row>
        <View style={styles.frameArea}>
          <View
            style={[styles.frame, { borderColor: problem ? colors.warning : colors.onOverlay }]}
          />
        </View>
        <Column style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.message}>
            {problem ? (
              <Banner tone="warning" message={problem} />
            ) : (
              <Text align="center">{t('hint')}</Text>
            )}
          </View>
          <Button
            variant="outlined"
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={isTorchOn ? t('torchOff') : t('torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Column>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.overlay, flex: 1 },
  header: { backgroundColor: colors.scrim, padding: spacing.xs, paddingBottom: spacing.sm },
  frameArea: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  frame: { borderRadius: radius.sheet, borderWidth: 3, height: 230, width: 230 },
  footer: { backgroundColor: colors.scrim, padding: spacing.lg },
  message: { justifyContent: 'center', minHeight: 84 },
});
