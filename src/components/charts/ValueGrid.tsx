import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ValueAxis } from '../../domain/chartScale';
import { textVariants } from '../../theme/typography';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Column } from '../layout/Stack';

export const VALUE_LABEL_WIDTH = 42;

interface ValueGridProps {
  axis: ValueAxis;
  /** Returns the vertical position of `value` in the plot. */
  getY: (value: number) => number;
  formatTick: (value: number) => string;
}

/** Labelled horizontal grid lines behind a plot. */
export function ValueGrid({ axis, getY, formatTick }: ValueGridProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {axis.ticks.map((tick) => (
        <View
          key={tick}
          style={[styles.gridLine, { top: getY(tick) - textVariants.micro.lineHeight / 2 }]}
        >
          <AppText
            variant="micro"
            color="textSecondary"
            allowFontScaling={false}
            fitsOneLine
            style={styles.label}
          >
            {formatTick(tick)}
          </AppText>
          <Column isFlexible>
            <Divider />
          </Column>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  label: { width: VALUE_LABEL_WIDTH },
});
