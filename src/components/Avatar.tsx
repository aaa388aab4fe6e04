import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { getInitials } from '../domain/initials';
import { radii, sizes } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

export function Avatar({ name, isTinted }: { name: string; isTinted?: boolean }): ReactElement {
  const colors = useColors();
  const backgroundColor = isTinted ? colors.primaryContainer : colors.navigationBackground;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <AppText weight="bold" color={isTinted ? 'primaryText' : 'onDark'} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
