import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '../Card';
import { Column } from '../layout/Stack';

export function FormCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      <Column gap="lg">{children}</Column>
    </Card>
  );
}
