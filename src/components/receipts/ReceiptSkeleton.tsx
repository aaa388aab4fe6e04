import type { ReactElement } from 'react';

import { sizes } from '../../theme/metrics';
import { Card } from '../Card';
import { ListSkeleton, Skeleton } from '../states/Skeleton';

/** The shape of a detail card above receipt lines. */
export function ReceiptSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="60%" height={sizes.input} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="80%" />
      </Card>
      <ListSkeleton rowCount={3} hasIcons={false} />
    </>
  );
}
