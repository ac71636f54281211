import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'blue', size = 40 }: IconTileProps) {
  const { fill, text } = tones[tone];
  const box = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: fill };
  return (
    <View style={[styles.tile, box]}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
