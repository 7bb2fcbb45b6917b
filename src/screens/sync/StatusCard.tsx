import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/forms/SwitchField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { useSession, useSwitchSync } from '@/hooks/useAccount';
import { useApp } from '@/hooks/useApp';
import { describeFailure } from '@/i18n/failures';
import { formatMoment, joinDetails } from '@/i18n/format';
import { useFlags } from '@/store/flags';
import { useSyncStatus } from '@/store/syncStatus';

const LOOKS = {
  off: { name: 'pause-circle', color: 'muted' },
  syncing: { name: 'sync-alt', color: 'info' },
  upToDate: { name: 'check-circle', color: 'good' },
  error: { name: 'exclamation-circle', color: 'bad' },
} as const;

export function StatusLine() {
  const { t } = useTranslation();
  const { status } = useSyncStatus();
  const lastSyncAt = useFlags((flags) => flags.lastSyncAt);
  const isBehind = status.state === 'off' || status.state === 'error';
  return (
    <Row gap="md" accessible role="status" aria-live="polite">
      <Icon {...LOOKS[status.state]} />
      <Column fill gap="xs">
        <AppText>{joinDetails(t(`sync.states.${status.state}`), 'at' in status && formatMoment(status.at))}</AppText>
        {status.state === 'error' && (
          <AppText preset="detail" color="muted">
            {describeFailure(status.error)}
          </AppText>
        )}
        {isBehind && lastSyncAt !== null && (
          <AppText preset="detail" color="muted">
            {t('sync.lastSynced', { time: formatMoment(lastSyncAt) })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function StatusCard({ unsent }: { unsent: number }) {
  const { t } = useTranslation();
  const { sync } = useApp();
  const isOn = useSession().account?.syncEnabled ?? false;
  const switchSync = useSwitchSync();

  return (
    <Card>
      <SwitchRow
        label={t('sync.toggle')}
        detail={unsent > 0 ? t('sync.unsent', { count: unsent }) : undefined}
        isOn={isOn}
        onChange={switchSync}
      />
      <StatusLine />
      {isOn && <Button preset="outline" icon="sync-alt" label={t('sync.now')} onPress={sync.now} />}
    </Card>
  );
}
