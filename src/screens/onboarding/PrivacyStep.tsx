import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Form } from '@/components/forms/Form';
import { Point } from '@/components/Point';
import { Column } from '@/components/Stack';
import { RADIUS, SPACE } from '@/theme/scale';
import icon from '../../../assets/icon.png';

export function PrivacyStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  return (
    <Form width="narrow" submitLabel={t('onboarding.continue')} onSubmit={onContinue}>
      <Column style={styles.welcome}>
        <Image source={icon} aria-hidden style={styles.icon} />
        <AppText preset="title" role="heading">
          {t('onboarding.title')}
        </AppText>
        <AppText color="muted" style={styles.tagline}>
          {t('onboarding.tagline')}
        </AppText>
      </Column>
      <Card style={styles.points}>
        <Point icon="mobile-alt" title={t('onboarding.localTitle')} detail={t('onboarding.localDetail')} />
        <Point icon="user-shield" title={t('onboarding.privateTitle')} detail={t('onboarding.privateDetail')} />
        <Point icon="sync-alt" title={t('onboarding.syncTitle')} detail={t('onboarding.syncDetail')} />
      </Card>
    </Form>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: SPACE.xxl },
  icon: { width: 96, height: 96, borderRadius: RADIUS.sheet },
  tagline: { textAlign: 'center' },
  points: { gap: SPACE.lg },
});
