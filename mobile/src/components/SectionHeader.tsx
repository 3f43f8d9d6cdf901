import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row } from './layout';
import { IsInListContext } from './List';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  const isInList = useContext(IsInListContext);
  return (
    <Row style={isInList ? styles.inList : styles.inColumn}>
      <Text variant="section" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="secondary" maxFontSizeMultiplier={1.3}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A list has no gap between its items, so the header brings both margins.
  inList: { paddingBottom: spacing.md, paddingTop: spacing.lg },
  inColumn: { paddingTop: spacing.xs },
  title: { flex: 1, minWidth: 0 },
});
