import { View } from 'react-native';
import type { Palette } from '@/theme/palette';
import { AppText } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  color?: keyof Palette;
}

export function Figure({ label, value, color = 'text' }: FigureProps) {
  return (
    <View accessible>
      <AppText preset="detail" color={color === 'ink' ? 'ink' : 'muted'}>
        {label}
      </AppText>
      <AppText preset="figure" color={color}>
        {value}
      </AppText>
    </View>
  );
}
