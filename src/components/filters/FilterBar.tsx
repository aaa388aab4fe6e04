import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Row } from '../layout/Stack';

/** The row of filters above a page. It stays in place in every state of the page. */
export function FilterBar({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wraps style={styles.bar}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: 0, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
