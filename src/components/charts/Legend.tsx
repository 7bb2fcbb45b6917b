import type { Palette } from '@/theme/palette';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

export function Legend({ keys }: { keys: [label: string, color: keyof Palette][] }) {
  return (
    <Row wrap gap="md">
      {keys.map(([label, color]) => (
        <Row key={color} gap="xs">
          <Icon name="circle" size={8} color={color} />
          <AppText preset="caption" color="muted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
