import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '@/theme/scale';
import { themedStyles, useTheme } from '@/theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BOXED_HEIGHT = 52;
const LABEL_COLORS = { main: 'ink', outline: 'accentText', danger: 'bad', plain: 'accentText' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  preset?: keyof typeof LABEL_COLORS;
  icon?: string;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  preset = 'main',
  icon,
  isBusy: isHeld = false,
  disabled = false,
}: ButtonProps) {
  const [isWorking, setIsWorking] = useState(false);
  const isBusy = isHeld || isWorking;
  const styles = useStyles();
  const { palette } = useTheme();
  const color = LABEL_COLORS[preset];

  /** Work that takes a while shows a spinner, and cannot be started twice. */
  function press() {
    const work = onPress();
    if (!(work instanceof Promise)) return;
    setIsWorking(true);
    return work.finally(() => setIsWorking(false));
  }

  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[preset]]}
    >
      {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={14} color={color} />}
      <AppText preset={preset === 'main' ? 'action' : 'strong'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  main: { minHeight: BOXED_HEIGHT, backgroundColor: palette.accent },
  outline: { minHeight: BOXED_HEIGHT, borderWidth: 1, borderColor: palette.outline },
  danger: { minHeight: BOXED_HEIGHT, borderWidth: 1, borderColor: palette.bad },
  plain: { paddingHorizontal: SPACE.md },
}));
