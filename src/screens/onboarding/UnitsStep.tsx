import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Form } from '@/components/forms/Form';
import { CURRENCY_OPTIONS, DISTANCE_OPTIONS, ECONOMY_OPTIONS, VOLUME_OPTIONS } from '@/components/forms/options';
import { Column } from '@/components/Stack';
import type { Settings } from '@/domain/settings/settings';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { useFlags } from '@/store/flags';
import { SPACE } from '@/theme/scale';

export function UnitsStep() {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const { control, handleSubmit } = useForm({ defaultValues: useSettings() });

  async function finish(settings: Settings) {
    await changeSettings(settings);
    useFlags.setState({ onboardingDone: true });
  }

  return (
    <Form width="narrow" submitLabel={t('onboarding.start')} onSubmit={handleSubmit(finish)}>
      <Column gap="sm" style={styles.heading}>
        <AppText preset="title" role="heading">
          {t('onboarding.unitsTitle')}
        </AppText>
        <AppText color="muted">{t('onboarding.unitsDetail')}</AppText>
      </Column>
      <ChoiceField control={control} name="distanceUnit" label={t('settings.distance')} options={DISTANCE_OPTIONS} />
      <ChoiceField control={control} name="volumeUnit" label={t('settings.volume')} options={VOLUME_OPTIONS} />
      <ChoiceField control={control} name="economyUnit" label={t('settings.economy')} options={ECONOMY_OPTIONS} />
      <ChoiceField control={control} name="currency" label={t('settings.currency')} options={CURRENCY_OPTIONS} />
    </Form>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.xxl, paddingBottom: SPACE.md } });
