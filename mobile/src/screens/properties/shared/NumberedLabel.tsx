import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../../components';
import { spacing, touchTarget } from '../../../theme';

export function NumberedLabel({ number, label }: { number: number; label: string }): ReactElement {
  return (
    <Row style={styles.row}>
      <Text variant="secondary" style={styles.number}>
        {number}
      </Text>
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTarget.main, padding: spacing.md, paddingLeft: spacing.lg },
  number: { flexShrink: 0, minWidth: 20 },
  label: { flex: 1, minWidth: 0 },
});
