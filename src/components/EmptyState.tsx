import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Action } from '@/store/toast';
import { centered, SPACE } from '@/theme/scale';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: string;
  title: string;
  detail: string;
  action?: Action;
}

export function EmptyState({ icon, title, detail, action, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <IconDisc icon={icon} size={72} />
      <AppText preset="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="muted" style={styles.text}>
        {detail}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: {
    ...centered('narrow'),
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
  },
  text: { textAlign: 'center' },
});
