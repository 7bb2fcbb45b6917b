import { StyleSheet } from 'react-native';
import type { Log, Vehicle } from '@/domain/log/entities';
import { useIsSyncOn } from '@/hooks/useSync';
import { t } from '@/i18n';
import { describeAuthor } from '@/i18n/authorText';
import { SPACE } from '@/theme/scale';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { CardButton } from './Card';
import { Row } from './Stack';

interface LogRowProps {
  title: string;
  subtitle: string | null;
  cost: string;
  details: string;
  figure?: string;
  marks?: BadgeProps[];
  log: Log;
  vehicle: Vehicle;
  accountId: string | undefined;
  onPress: () => void;
}

/** One log in a list: what and how much on the first line, the details on the second. */
export function LogRow({
  title,
  subtitle,
  cost,
  details,
  figure,
  marks = [],
  log,
  vehicle,
  accountId,
  onPress,
}: LogRowProps) {
  const author = describeAuthor(vehicle, log, accountId);
  const badges: BadgeProps[] =
    useIsSyncOn() && log.pending ? [...marks, { label: t('sync.pending'), color: 'info' }] : marks;
  const spoken = [title, subtitle, cost, details, figure, ...badges.map((badge) => badge.label), author];
  return (
    <CardButton label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <Row spread>
        <AppText preset="strong" numberOfLines={1} style={styles.title}>
          {title}
          {subtitle ? <AppText preset="detail" color="muted">{` · ${subtitle}`}</AppText> : null}
        </AppText>
        <AppText preset="figure">{cost}</AppText>
      </Row>
      <Row wrap gap="xs">
        <AppText preset="detail" color="muted" numberOfLines={2} style={styles.details}>
          {details}
        </AppText>
        {figure && (
          <AppText preset="label" color="accentText">
            {figure}
          </AppText>
        )}
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      {author && (
        <AppText preset="caption" color="muted">
          {author}
        </AppText>
      )}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md },
  title: { flex: 1 },
  // If it could shrink, a phone would squeeze it instead of wrapping the badges.
  details: { flexGrow: 1, maxWidth: '100%' },
});
