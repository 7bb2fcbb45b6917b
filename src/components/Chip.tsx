import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isChosen, onPress, role = 'radio' }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      <AppText preset={isChosen ? 'label' : 'detail'} color={isChosen ? 'ink' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One line of suggestions that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexGrow: 0 },
  chips: { gap: SPACE.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
