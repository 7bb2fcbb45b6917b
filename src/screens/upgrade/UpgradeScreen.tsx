import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { PageScroll } from '@/components/Page';
import { Point } from '@/components/Point';
import { Row } from '@/components/Stack';
import { PAID_FEATURES, type PaidFeature } from '@/domain/tier/entitlement';
import { localDay } from '@/domain/time/calendar';
import { useSession } from '@/hooks/useAccount';
import { useApp } from '@/hooks/useApp';
import { usePlan } from '@/hooks/usePlan';
import { formatFullDay } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { StoreActions } from './StoreActions';

const ICONS: Record<PaidFeature, string> = {
  vehicles: 'car',
  sharing: 'users',
  scanning: 'camera',
  analytics: 'chart-line',
  records: 'tools',
  appearance: 'palette',
  support: 'life-ring',
};

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation();
  const { billing } = useApp();
  const { isPaid, expiresAt } = usePlan();
  const { isSignedIn } = useSession();
  const signIn = { label: t('sync.signIn'), onPress: () => navigation.navigate('Sync') };
  const lead = PAID_FEATURES.find((feature) => feature === route.params?.feature) ?? 'vehicles';

  return (
    <Screen title={t('upgrade.title')}>
      <PageScroll width="narrow">
        <Hero>
          <AppText preset="label" color="ink">
            {t(isPaid ? 'upgrade.currentPaid' : 'upgrade.currentFree')}
          </AppText>
          <AppText preset="title" color="ink" role="heading">
            {t(isPaid ? 'upgrade.paidTitle' : `upgrade.benefits.${lead}.title`)}
          </AppText>
          <AppText color="ink">{t(isPaid ? 'upgrade.paidDetail' : `upgrade.benefits.${lead}.detail`)}</AppText>
        </Hero>
        {!isPaid && expiresAt !== null && (
          <Notice kind="info" message={t('upgrade.lapsed', { day: formatFullDay(localDay(expiresAt)) })} />
        )}
        {billing ? (
          <StoreActions billing={billing} />
        ) : (
          !isPaid && <Notice kind="info" message={t('upgrade.buyOnPhone')} actions={isSignedIn ? [] : [signIn]} />
        )}
        <Card>
          <AppText preset="overline" color="muted" role="heading">
            {t('upgrade.alsoIncluded')}
          </AppText>
          {PAID_FEATURES.filter((feature) => isPaid || feature !== lead).map((feature) => (
            <Point key={feature} icon={ICONS[feature]} {...t(`upgrade.benefits.${feature}`, { returnObjects: true })} />
          ))}
        </Card>
        <Row wrap spread>
          <Button preset="plain" label={t('legal.terms.title')} onPress={() => navigation.navigate('Terms')} />
          <Button preset="plain" label={t('legal.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
        </Row>
      </PageScroll>
    </Screen>
  );
}
