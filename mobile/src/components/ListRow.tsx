import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, spacing, touchTarget, type Tone } from '../theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row that has no `trailing`. */
  chevron?: boolean;
  /** Colours the title. */
  tone?: Tone;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  chevron,
  tone,
  style,
  children,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = chevron ?? (props.onPress !== undefined && !trailing);
  const content = (
    <>
      {leading}
      <Column gap={0} flex>
        <Text variant="bodyStrong" color={tone && getToneColorName(tone)}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );
  if (!props.onPress) {
    return (
      <View testID={props.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...props} style={[styles.row, props.disabled && styles.disabled, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: touchTarget.main,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  trailing: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
});
