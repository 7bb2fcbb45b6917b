import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TitleAndDetail } from '@/components/TitleAndDetail';
import type { DueItem } from '@/domain/due/dueItems';
import { describeDue } from '@/i18n/dueText';
import { SPACE } from '@/theme/scale';

const LOOKS = {
  overdue: { name: 'exclamation-triangle', color: 'bad' },
  soon: { name: 'bell', color: 'accentText' },
  later: { name: 'calendar-check', color: 'muted' },
} as const;

export function DueCard({ item, canSettle }: { item: DueItem; canSettle: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headline, detail } = describeDue(item);
  const { record } = item;

  function settle() {
    navigation.navigate('RecordEditor', { vehicleId: record.vehicleId, followsId: record.id });
  }

  return (
    <Card style={styles.card}>
      <Icon {...LOOKS[item.urgency]} />
      <TitleAndDetail title={headline} detail={detail} />
      {canSettle && <Button preset="plain" label={t(record.expiresOn ? 'due.renew' : 'due.logIt')} onPress={settle} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md, paddingRight: SPACE.xs },
});
