import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, Text } from '../../../components/design-system';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack>
      <Row spread wrap>
        <Text variant="h3" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
