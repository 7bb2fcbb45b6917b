import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { placedFillUpsIn } from '@/domain/analytics/places';
import type { Scope } from './scope';

export function MapCard({ logbooks, period }: Scope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = placedFillUpsIn(logbooks, period).length;
  const only = logbooks.length === 1 && { vehicleId: logbooks[0]?.vehicle.id };

  return (
    <Section title={t('map.title')}>
      <AppText color="muted">{t('map.detail', { count })}</AppText>
      {count > 0 && (
        <Button
          preset="outline"
          icon="map-marked-alt"
          label={t('map.open')}
          onPress={() => navigation.navigate('Map', { ...period, ...only })}
        />
      )}
    </Section>
  );
}
