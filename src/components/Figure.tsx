import { View } from 'react-native';
import type { Palette } from '@/theme/palette';
import { AppText } from './AppText';

interface FigureProps {
  label: string;
  value: string;
  color?: keyof Palette;
  preset?: 'figure' | 'total' | 'title';
}

export function Figure({ label, value, color = 'text', preset = 'figure' }: FigureProps) {
  return (
    <View accessible>
      <AppText preset="detail" color={color === 'ink' ? 'ink' : 'muted'}>
        {label}
      </AppText>
      <AppText preset={preset} color={color}>
        {value}
      </AppText>
    </View>
  );
}
