import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useShareCsv } from '@/hooks/useExport';
import { useDiscardStuckChanges } from '@/hooks/useSync';
import { recordName } from '@/i18n/dueText';
import { formatDay, formatFillUp, formatMoney, joinDetails } from '@/i18n/format';
import type { StuckChanges } from '@/services/sync/stuckChanges';
import { askToConfirm } from '@/store/dialog';

const MOST_LISTED = 10;

export function StuckCard({ logbook, count, reason }: StuckChanges) {
  const { t } = useTranslation();
  const shareCsv = useShareCsv();
  const discard = useDiscardStuckChanges();
  const { vehicle, history, records } = logbook;

  const lines = {
    fillUps: history.entries
      .slice(-MOST_LISTED)
      .map(({ day, fillUp }) => joinDetails(formatDay(day), formatFillUp(fillUp, vehicle))),
    records: records
      .slice(-MOST_LISTED)
      .map((record) =>
        joinDetails(formatDay(record.at), recordName(record), formatMoney(record.cost, vehicle.currency)),
      ),
  };

  async function confirmDiscard() {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.unsentLost', { count }),
      confirmLabel: t('sync.discardConfirm'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await discard(vehicle.id);
  }

  return (
    <Section title={joinDetails(vehicle.name, t('sync.unsent', { count }))}>
      <AppText color="muted">{t(`sync.stuck.${reason}`)}</AppText>
      {(['fillUps', 'records'] as const).map(
        (kind) =>
          lines[kind].length > 0 && (
            <Fragment key={kind}>
              <AppText preset="detail">{lines[kind].join('\n')}</AppText>
              <Button
                preset="outline"
                icon="file-csv"
                label={t('transfer.exportKind', { kind: t(`transfer.kinds.${kind}`) })}
                onPress={() => shareCsv(kind, [logbook])}
              />
            </Fragment>
          ),
      )}
      <Button preset="danger" label={t('common.discard')} onPress={confirmDiscard} />
    </Section>
  );
}
