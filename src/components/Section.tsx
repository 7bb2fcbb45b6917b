import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Stack';

/** A card under a title with the accent bar. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.bar} />
        <AppText preset="action" color="accentText" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1 },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2, backgroundColor: palette.accent },
  title: { flex: 1 },
}));
