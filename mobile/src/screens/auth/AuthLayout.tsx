import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Screen, ScrollContent, Text } from '../../components';
import { spacing, touchTarget } from '../../theme';
import { useIsCompactHeight } from './useIsCompactHeight';

/** The plain frame of the screens before sign-in. */
export function AuthLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isFirstScreen = useRoute().name === 'SignIn';
  const { top } = useSafeAreaInsets();
  const isCollapsed = useIsCompactHeight() && isFirstScreen;
  const header = (
    <View style={[!isCollapsed && styles.header, { marginTop: top }]}>
      {!isFirstScreen && (
        <IconButton icon="arrow-left" label={t('back')} onPress={navigation.goBack} />
      )}
    </View>
  );
  return (
    <Screen background="surface" header={header}>
      <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
    </Screen>
  );
}

export function AuthHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap={spacing.sm} style={styles.heading}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { height: touchTarget.minimum + spacing.sm, padding: spacing.xs },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.sm },
  heading: { paddingBottom: spacing.sm },
});
