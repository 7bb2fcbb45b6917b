import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PageScroll } from '@/components/Page';
import { Section } from '@/components/Section';
import { useEnterSession } from '@/hooks/useAccount';
import { useUnsentChanges } from '@/hooks/useSync';
import type { Session } from '@contract/wire';

export function HandoverChoice({ previous, session }: { previous: string; session: Session }) {
  const { t } = useTranslation();
  const enterSession = useEnterSession();
  const unsent = useUnsentChanges()?.count ?? 0;

  return (
    <PageScroll width="narrow">
      <Section title={t('sync.handoverTitle', { email: previous })}>
        <AppText color="muted">{t('sync.handoverDetail', { email: session.account.email })}</AppText>
        <Button label={t('sync.handoverCopy')} onPress={() => enterSession({ session, handover: 'copy' })} />
        <Button
          preset="danger"
          label={t('sync.handoverRemove')}
          onPress={() => enterSession({ session, handover: 'remove' })}
        />
        <AppText preset="caption" color="muted">
          {t('sync.unsentLost', { count: unsent })}
        </AppText>
      </Section>
    </PageScroll>
  );
}
