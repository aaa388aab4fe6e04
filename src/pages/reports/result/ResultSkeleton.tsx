import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListSkeleton, Skeleton } from '../../../components/states/Skeleton';

export function ResultSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="24%" />
        <Skeleton width="60%" height={32} />
        <Skeleton width="85%" height={28} />
      </Card>
      <Card>
        <Skeleton width="40%" />
        <Skeleton height={140} />
      </Card>
      <ListSkeleton rowCount={3} hasIcons={false} />
    </>
  );
}
