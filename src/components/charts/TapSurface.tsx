import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../services/feedback';

/** Covers a plot whose points are too dense for a button each. Scrolling cancels the tap. */
export function TapSurface({ onTap }: { onTap: (x: number, y: number) => void }): ReactElement {
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => {
        playSelectionHaptic();
        onTap(nativeEvent.locationX, nativeEvent.locationY);
      }}
    />
  );
}
