import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Shown below the title row. */
  children?: ReactNode;
}

interface HeaderProps extends TabHeaderProps {
  subtitle?: string;
  /** Defaults to going back one screen. */
  onBack?: () => void;
}

function HeaderBar({ row, children }: { row: ReactNode; children?: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: colors.surface,
    borderBottomColor: colors.divider,
    paddingTop: top,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <Row gap={0} style={styles.row}>
        {row}
      </Row>
      {children ? <Column style={styles.accessory}>{children}</Column> : null}
    </View>
  );
}

/** The header of a pushed screen. */
export function Header({ title, subtitle, actions, onBack, children }: HeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const row = (
    <>
      <IconButton icon="arrow-left" label={t('back')} onPress={onBack ?? navigation.goBack} />
      <Column gap={0} flex style={styles.titles}>
        <Text variant="section" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </>
  );
  return <HeaderBar row={row}>{children}</HeaderBar>;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, actions, children }: TabHeaderProps): ReactElement {
  const row = (
    <>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.tabTitle}>
        {title}
      </Text>
      {actions}
    </>
  );
  return <HeaderBar row={row}>{children}</HeaderBar>;
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { minHeight: 64, padding: spacing.xs },
  titles: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
  tabTitle: { flex: 1, paddingLeft: spacing.md },
  accessory: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
