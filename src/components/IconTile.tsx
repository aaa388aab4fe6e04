import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../theme/colors';
import type { Icon } from '../theme/icons';
import { radii, sizes } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

const SCALES = { small: 1, medium: 1.37, large: 1.68 };

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: keyof typeof SCALES;
}

export function IconTile({
  icon: TileIcon,
  tone = 'primary',
  size = 'small',
}: IconTileProps): ReactElement {
  const colors = useColors();
  const scale = SCALES[size];
  const tileStyle = {
    width: sizes.iconTile * scale,
    height: sizes.iconTile * scale,
    borderRadius: radii.iconTile * scale,
    backgroundColor: colors[tones[tone].background],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <TileIcon size={sizes.icon * scale} color={colors[tones[tone].foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
