import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useInputStyles } from './inputStyles';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  ref?: Ref<TextInput>;
  icon?: string;
  unit?: string;
  /** A control inside the box, on the right. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  isComputed?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
}

export function Input({ label, icon, unit, accessory, isInvalid, isComputed, onFocusChange, ...props }: InputProps) {
  const styles = useInputStyles();
  const { palette, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isNumber = props.inputMode === 'decimal' || props.inputMode === 'numeric';

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[
        styles.box,
        icon !== undefined && styles.spaced,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={14} color="muted" />}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={isInvalid}
        keyboardAppearance={scheme}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[
          styles.text,
          isNumber && styles.number,
          props.multiline && styles.multiline,
          isComputed && styles.computed,
        ]}
      />
      {unit && (
        <AppText preset="detail" color="muted">
          {unit}
        </AppText>
      )}
      {accessory}
    </View>
  );
}
