import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';
import type { Palette } from '@/theme/palette';
import { SPACE } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { Card } from '../Card';
import { TitleAndDetail } from '../TitleAndDetail';
import { Touchable } from '../Touchable';
import type { Bound } from './Field';

interface Wording {
  label: string;
  detail?: string;
  detailColor?: keyof Palette;
}

interface SwitchRowProps extends Wording {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({ label, detail, detailColor = 'muted', isOn, onChange }: SwitchRowProps) {
  const { palette } = useTheme();
  // This prop exists on desktop only.
  const thumbWhileOn = { activeThumbColor: palette.onBanner };

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <TitleAndDetail title={label} detail={detail} detailColor={detailColor} />
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={isOn}
          trackColor={{ true: palette.accent, false: palette.outline }}
          ios_backgroundColor={palette.outline}
          thumbColor={palette.onBanner}
          {...thumbWhileOn}
        />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...wording
}: Bound<Values, Output> & Wording) {
  const { field } = useController({ control, name });
  return (
    <Card style={styles.card}>
      <SwitchRow {...wording} isOn={field.value} onChange={field.onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  picture: { pointerEvents: 'none' },
  card: { paddingVertical: SPACE.md },
});
