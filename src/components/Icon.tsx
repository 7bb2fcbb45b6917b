import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';

interface IconProps {
  /** A Font Awesome 5 solid icon. */
  name: string;
  size?: number;
  color?: keyof Palette;
}

/** Always decoration: the words or the label beside it carry the meaning. */
export function Icon({ name, size = 16, color = 'accentText' }: IconProps) {
  const { palette } = useTheme();
  return <FontAwesome5 name={name} size={size} color={palette[color]} solid aria-hidden />;
}
