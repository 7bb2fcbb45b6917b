import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { ChoiceProps } from './choice';
import { Picker } from './forms/Picker';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

/** A labelled group of rows in one card. */
export function Menu({ title, note, children }: PropsWithChildren<{ title: string; note?: string }>) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <AppText preset="overline" color="muted" role="heading">
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </Card>
      {note && (
        <AppText preset="caption" color="muted">
          {note}
        </AppText>
      )}
    </Column>
  );
}

interface MenuRowProps {
  icon: string;
  label: string;
  value?: string;
  onPress?: () => unknown;
  isDestructive?: boolean;
  isLocked?: boolean;
}

export function MenuRow({ icon, label, value, onPress, isDestructive, isLocked }: MenuRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name={icon} color={isDestructive ? 'bad' : 'accentText'} />
      </View>
      <AppText color={isDestructive ? 'bad' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText color="muted" style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable label={value ? `${label}: ${value}` : label} onPress={onPress} style={styles.row}>
      {content}
      <Icon name={isLocked ? 'lock' : 'chevron-right'} size={12} color="muted" />
    </Touchable>
  );
}

export function MenuChoice<Value>({ icon, ...choice }: ChoiceProps<Value> & { icon: string }) {
  return (
    <Picker {...choice}>
      {(chosen, open) => <MenuRow icon={icon} label={choice.label} value={chosen} onPress={open} />}
    </Picker>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1, borderColor: palette.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  icon: { width: 22, alignItems: 'center' },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
}));
