import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, radius, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { tint } = useToneColors(tone);
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} size={22} color={getToneColorName(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
