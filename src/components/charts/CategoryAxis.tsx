import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';
import { AppText } from '../AppText';

const CHARACTER_WIDTH = 7.5;
const MIN_LABEL_GAP = 2;

interface CategoryAxisProps {
  labels: string[];
  width: number;
  /** Returns the horizontal center of the data point at `index`. */
  getCenter: (index: number) => number;
}

/** Shows every n-th label, with n chosen so that labels never overlap. */
export function CategoryAxis({ labels, width, getCenter }: CategoryAxisProps): ReactElement {
  const labelWidth = (Math.max(...labels.map((label) => label.length)) + 1) * CHARACTER_WIDTH;
  // The first label is shifted into the plot when its point is at the edge.
  const edgeShift = Math.max(labelWidth / 2 - getCenter(0), 0);
  const pointDistance = Math.max(getCenter(1) - getCenter(0), Number.EPSILON);
  const stride = Math.max(Math.ceil((labelWidth + edgeShift + MIN_LABEL_GAP) / pointDistance), 1);
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(
        (label, index) =>
          index % stride === 0 && (
            <AppText
              key={index}
              variant="micro"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={[
                styles.label,
                {
                  width: labelWidth,
                  left: clamp(
                    getCenter(index) - labelWidth / 2,
                    -spacing.xs,
                    width - labelWidth + spacing.xs,
                  ),
                },
              ]}
            >
              {label}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: textVariants.micro.lineHeight, marginTop: spacing.xs },
  label: { position: 'absolute' },
});
