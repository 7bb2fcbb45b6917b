import { StyleSheet } from 'react-native';
import type { Palette } from '@/theme/palette';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  label: string;
  onPress: () => unknown;
  color?: keyof Palette;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={17} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
