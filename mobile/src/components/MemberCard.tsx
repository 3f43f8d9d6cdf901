import type { ReactElement, ReactNode } from 'react';

import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './layout';
import { Text } from './Text';

interface MemberCardProps {
  name: string;
  details: (string | null)[];
  children?: ReactNode;
}

export function MemberCard({ name, details, children }: MemberCardProps): ReactElement {
  return (
    <Card>
      <Row gap={spacing.lg}>
        <Avatar name={name} size={56} />
        <Column gap={2} flex>
          <Text variant="section">{name}</Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="secondary">
              {detail}
            </Text>
          ))}
          {children}
        </Column>
      </Row>
    </Card>
  );
}
