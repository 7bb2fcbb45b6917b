import { View } from 'react-native';
import { TOUCH_TARGET } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { TYPE } from '@/theme/typography';
import type { DateInputProps } from './DateInput';
import { useInputStyles } from './inputStyles';

/** The browser's own date control, whose values are already days and clock times. */
export function DateInput({ label, value, onChange, withTime, isOptional }: DateInputProps) {
  const styles = useInputStyles();
  const { palette, scheme } = useTheme();
  return (
    <View style={styles.box}>
      <input
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        required={!isOptional}
        // Without a maximum, the browser takes years of six digits.
        max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...BARE_INPUT, color: palette.text, colorScheme: scheme }}
      />
    </View>
  );
}

const BARE_INPUT = { ...TYPE.input, flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, border: 0, background: 'none' };
