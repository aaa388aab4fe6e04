import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  use,
} from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { Divider } from '../Divider';
import { SectionTitle } from './SectionTitle';
import { DetailPaneContext } from '../layout/TwoPane';

/** A short, fixed group of rows with dividers between them. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  const isInDetailPane = use(DetailPaneContext);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={[styles.group, isInDetailPane && styles.outlined]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { borderRadius: radii.listGroup, backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.outline },
}));
