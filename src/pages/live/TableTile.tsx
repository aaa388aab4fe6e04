import compact from 'lodash/compact';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useElapsedTime } from './elapsedTime';
import { isTableOccupied } from './useTables';
import type { TableState, TableStatus } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ScalePressable } from '../../components/ScalePressable';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

export const TILE_MIN_HEIGHT = 108;
// The alpha channel appended to a #RRGGBB color.
const BORDER_ALPHA = '40';

const STATE_COLORS: Record<TableStatus, ColorName> = {
  free: 'textSecondary',
  open: 'primaryText',
  bill_requested: 'error',
  reserved: 'info',
};

interface TableTileProps {
  table: TableState;
  isSelected: boolean;
  onSelect: (table: TableState) => void;
}

function useTileFigures(table: TableState): { figure?: string; caption?: string } {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormatters();
  const openTime = useElapsedTime(table.openedAt);
  if (isTableOccupied(table)) {
    return { figure: formatAmount(table.amount), caption: openTime };
  }
  if (table.reservation) {
    const { at, partySize } = table.reservation;
    return { figure: formatTime(at), caption: t('live.tables.guests', { count: partySize }) };
  }
  return {};
}

export const TableTile = memo(function TableTile({
  table,
  isSelected,
  onSelect,
}: TableTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { figure, caption } = useTileFigures(table);
  const stateLabel = t(`live.tables.states.${table.state}`);
  return (
    <ScalePressable
      aria-label={compact([table.name, stateLabel, figure, caption]).join(', ')}
      aria-selected={isSelected}
      disabled={!isTableOccupied(table)}
      onPress={() => onSelect(table)}
      style={[styles.tile, styles[table.state], isSelected && styles.selected]}
    >
      <View>
        <AppText
          variant="heading"
          color={table.state === 'free' ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
        >
          {table.name}
        </AppText>
        <AppText variant="caption" weight="semibold" color={STATE_COLORS[table.state]} fitsOneLine>
          {stateLabel}
        </AppText>
      </View>
      {figure !== undefined && (
        <View>
          <AppText variant="heading" fitsOneLine>
            {figure}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      )}
    </ScalePressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: TILE_MIN_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md - sizes.focusBorder,
    borderWidth: sizes.focusBorder,
    borderRadius: radii.listGroup,
  },
  free: { borderStyle: 'dashed', borderColor: colors.outlineStrong },
  open: { borderColor: colors.surface, backgroundColor: colors.surface },
  bill_requested: {
    borderColor: colors.error + BORDER_ALPHA,
    backgroundColor: colors.errorContainer,
  },
  reserved: { borderColor: colors.info + BORDER_ALPHA, backgroundColor: colors.infoContainer },
  selected: { borderColor: colors.accent },
}));
