import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { showFailure } from '@/store/toast';
import { TOUCH_TARGET } from '@/theme/scale';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, visibly pressed, and never failing in silence. */
export function Touchable({ label, onPress, role = 'button', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => void Promise.resolve(onPress()).catch(showFailure)}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.6 },
});
