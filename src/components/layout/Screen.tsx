import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PageBackground } from './PageBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Column } from './Stack';
import { sizes } from '../../theme/metrics';
import { DataFreshnessContext, useFreshnessRegistry } from '../states/dataFreshness';
import { OfflineBanner } from '../states/OfflineBanner';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Limits the width on a tablet, for a single-column form. */
  isNarrow?: boolean;
}

/** The frame of every signed-in screen: background, header and offline banner. */
export function Screen({ isNarrow, children, ...headerProps }: ScreenProps): ReactElement {
  const [freshnessEntries, registerFreshness] = useFreshnessRegistry();
  return (
    <PageBackground>
      <Column isFlexible style={isNarrow && styles.narrow}>
        <ScreenHeader {...headerProps} />
        <OfflineBanner entries={freshnessEntries} />
        <DataFreshnessContext value={registerFreshness}>{children}</DataFreshnessContext>
      </Column>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
