import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { SearchField } from '../forms/SearchField';

/** The search field above the list of a `BottomSheet`. */
export function SheetSearchField(props: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <View style={styles.container}>
      <SearchField isOnPage={false} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
