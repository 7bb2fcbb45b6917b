import { Text, type TextProps } from 'react-native';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { TYPE } from '@/theme/typography';

interface AppTextProps extends TextProps {
  preset?: keyof typeof TYPE;
  color?: keyof Palette;
}

export function AppText({ preset = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { palette } = useTheme();
  return <Text {...props} style={[TYPE[preset], { color: palette[color] }, style]} />;
}
