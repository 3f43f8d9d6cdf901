import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardActions, IconTile, ListRow, type Action } from '../../components';
import { spacing } from '../../theme';

interface AttentionCardProps {
  title: string;
  message: string;
  actions: Action[];
  children?: ReactNode;
}

export function AttentionCard(props: AttentionCardProps): ReactElement {
  return (
    <Card padded={false}>
      <ListRow
        style={styles.summary}
        title={props.title}
        subtitle={props.message}
        leading={<IconTile icon="alert-circle-outline" tone="error" />}
      >
        {props.children}
      </ListRow>
      <CardActions actions={props.actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', paddingVertical: spacing.lg },
});
