import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { type RefreshHandler, usePageScrollProps } from './usePageScrollProps';
import { sizes, spacing } from '../../theme/metrics';

// Keeps an error message and the submit button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = sizes.button * 3;

interface ScrollPageProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
}

/** A scrolling column of cards. Use `GroupedList` for a list of unbounded length. */
export function ScrollPage({ onRefresh, children }: ScrollPageProps): ReactElement {
  const scrollProps = usePageScrollProps(onRefresh);
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
