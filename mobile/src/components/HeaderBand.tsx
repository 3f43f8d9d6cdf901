import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useAppTheme } from '../theme';
import { IconColorContext } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

interface HeaderBandProps {
  title: string;
  /** The small line above the title. */
  eyebrow?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The blue header of each role's first tab. */
export function HeaderBand({ title, eyebrow, actions, children }: HeaderBandProps): ReactElement {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Column style={[styles.band, { backgroundColor: colors.header, paddingTop: top + spacing.lg }]}>
      {isFocused && <StatusBar style="light" />}
      <Row gap={0} style={styles.titleRow}>
        <Column gap={0} flex>
          {eyebrow ? (
            <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={1.3}>
              {eyebrow}
            </Text>
          ) : null}
          <Text variant="title" color="onHeader" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Column>
        <IconColorContext value="onHeader">{actions}</IconColorContext>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    padding: spacing.lg + spacing.xs,
  },
  titleRow: { marginRight: -spacing.md },
});
