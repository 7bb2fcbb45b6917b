import { View } from 'react-native';
import type { Action } from '@/store/toast';
import { RADIUS, SPACE } from '@/theme/scale';
import { themedStyles, useTheme } from '@/theme/theme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';

const KINDS = {
  info: { icon: 'info-circle', color: 'info' },
  warning: { icon: 'exclamation-triangle', color: 'accentText' },
  error: { icon: 'exclamation-circle', color: 'bad' },
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  message: string;
  actions?: Action[];
}

export function Notice({ kind, message, actions = [] }: NoticeProps) {
  const styles = useStyles();
  const { palette } = useTheme();
  const { icon, color } = KINDS[kind];
  const Message = kind === 'info' ? AppText : Announced;

  return (
    <View style={[styles.notice, { borderColor: palette[color] }]}>
      <Row gap="md" style={styles.body}>
        <Icon name={icon} color={color} />
        <Message preset="detail" style={styles.message}>
          {message}
        </Message>
      </Row>
      {actions.length > 0 && (
        <Row wrap gap="xs" style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} preset="plain" />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { borderWidth: 1, borderRadius: RADIUS.input, backgroundColor: palette.inset },
  body: { padding: SPACE.md },
  message: { flex: 1 },
  actions: { justifyContent: 'flex-end', marginTop: -SPACE.sm },
}));
