import type { ReactElement, ReactNode } from 'react';

import { Card, CardActions, IconTile, ListRow, type Action } from '../../components';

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
