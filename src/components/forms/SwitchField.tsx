import { type FieldValues, useController } from 'react-hook-form';
import { Switch } from 'react-native';
import type { Palette } from '@/theme/palette';
import { SPACE } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import type { Bound } from './Field';

interface Wording {
  label: string;
  detail?: string;
  detailColor?: keyof Palette;
}

interface SwitchRowProps extends Wording {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, detail, detailColor = 'muted', isOn, onChange }: SwitchRowProps) {
  const { palette } = useTheme();
  // On desktop the thumb has a colour of its own while the switch is on.
  const thumb = { thumbColor: palette.onBanner, activeThumbColor: palette.onBanner };

  return (
    <Row>
      <Column fill gap="xs">
        <AppText preset="strong" aria-hidden>
          {label}
        </AppText>
        {detail && (
          <AppText preset="detail" color={detailColor}>
            {detail}
          </AppText>
        )}
      </Column>
      <Switch
        accessible
        role="switch"
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACE.md}
        trackColor={{ true: palette.accent, false: palette.outline }}
        ios_backgroundColor={palette.outline}
        {...thumb}
      />
    </Row>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...wording
}: Bound<Values, Output> & Wording) {
  const { field } = useController({ control, name });
  return (
    <Card>
      <SwitchRow {...wording} isOn={field.value} onChange={field.onChange} />
    </Card>
  );
}
