import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Text } from '../../components';
import { StoredImage } from '../../components/sync/StoredImage';
import { radius, useAppTheme } from '../../theme';

interface SignatureCardProps {
  mediaKey: string;
  name: string;
  caption: string;
}

export function SignatureCard({ mediaKey, name, caption }: SignatureCardProps): ReactElement {
  const { t } = useTranslation('inspection');
  const { colors } = useAppTheme();
  return (
    <Card>
      <View style={[styles.paper, { backgroundColor: colors.paper }]}>
        <StoredImage
          mediaKey={mediaKey}
          rendition="full"
          contentFit="contain"
          accessibilityLabel={t('detail.signatureOf', { name })}
          style={styles.signature}
        />
      </View>
      <Column gap={0}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.control, overflow: 'hidden' },
  signature: { height: 110 },
});
