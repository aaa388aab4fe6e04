import range from 'lodash/range';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';
import { Column, Row } from '../layout/Stack';
import { ListGroup } from '../lists/ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A grey block in the shape of loading content. The default is one line of text. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.label,
}: SkeletonProps): ReactElement {
  const colors = useColors();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  hasIcons?: boolean;
}

export function ListSkeleton({ rowCount = 6, hasIcons = true }: ListSkeletonProps): ReactElement {
  return (
    <ListGroup>
      {range(rowCount).map((index) => (
        <Row key={index} gap="md" style={styles.row}>
          {hasIcons && (
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius={radii.iconTile} />
          )}
          <Column gap="sm" isFlexible>
            <Skeleton width="70%" />
            <Skeleton width="45%" />
          </Column>
          <Skeleton width="18%" />
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
