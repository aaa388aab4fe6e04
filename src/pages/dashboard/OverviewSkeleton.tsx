import type { ReactElement } from 'react';

import { Shortcuts } from './Shortcuts';
import { Card } from '../../components/Card';
import { DONUT_SIZE } from '../../components/charts/DonutChart';
import { Column, Row } from '../../components/layout/Stack';
import { Skeleton } from '../../components/states/Skeleton';
import { radii } from '../../theme/metrics';

export function OverviewSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="22%" />
        <Skeleton width="65%" height={40} />
        <Skeleton width="80%" />
        <Skeleton height={112} />
        <Row isSpread>
          <Skeleton width="31%" height={36} />
          <Skeleton width="31%" height={36} />
          <Skeleton width="31%" height={36} />
        </Row>
      </Card>
      <Shortcuts />
      <Card>
        <Skeleton width="28%" />
        <Row gap="lg">
          <Skeleton width={DONUT_SIZE} height={DONUT_SIZE} radius={radii.full} />
          <Column gap="lg" isFlexible>
            <Skeleton />
            <Skeleton />
            <Skeleton />
          </Column>
        </Row>
      </Card>
    </>
  );
}
