import range from 'lodash/range';
import type { ReactElement } from 'react';

import { DEFAULT_COLUMN_COUNT } from './TableGrid';
import { TILE_MIN_HEIGHT } from './TableTile';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Skeleton } from '../../components/states/Skeleton';
import { radii } from '../../theme/metrics';

const ROW_COUNT = 4;

export function TablesSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton />
        <Skeleton width="70%" />
      </Card>
      {range(ROW_COUNT).map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {range(DEFAULT_COLUMN_COUNT).map((columnIndex) => (
            <Column key={columnIndex} isFlexible>
              <Skeleton height={TILE_MIN_HEIGHT} radius={radii.listGroup} />
            </Column>
          ))}
        </Row>
      ))}
    </>
  );
}
