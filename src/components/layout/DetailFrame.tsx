import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from './Screen';
import { Row } from './Stack';
import { TitleBlock } from './TitleBlock';
import { DetailPaneContext } from './TwoPane';
import { spacing } from '../../theme/metrics';

interface DetailFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** Frames a detail view: as a pane inside `TwoPane`, else as a screen with a back button. */
export function DetailFrame({ children, ...headerProps }: DetailFrameProps): ReactElement {
  if (!use(DetailPaneContext)) {
    return (
      <Screen isNarrow {...headerProps}>
        {children}
      </Screen>
    );
  }
  return (
    <>
      <Row style={styles.header}>
        <TitleBlock title={headerProps.title} subtitle={headerProps.subtitle} />
        {headerProps.actions}
      </Row>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.screen, paddingBottom: spacing.md },
});
