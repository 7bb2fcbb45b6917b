import { AppText } from '../AppText';
import type { ChoiceProps } from '../choice';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useInputStyles } from './inputStyles';
import { Picker } from './Picker';

export function PickerInput<Value>(choice: ChoiceProps<Value>) {
  const styles = useInputStyles();
  return (
    <Picker {...choice}>
      {(chosen, open) => (
        <Touchable label={`${choice.label}: ${chosen}`} onPress={open} style={[styles.box, styles.spaced]}>
          <AppText style={styles.text}>{chosen}</AppText>
          <Icon name="chevron-down" size={12} color="muted" />
        </Touchable>
      )}
    </Picker>
  );
}
