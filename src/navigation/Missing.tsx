import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { StackNavigation } from './routes';

/** Stands where a vehicle or a log was asked for that is not in the log. */
export function Missing() {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      icon="map-signs"
      title={t('common.missing')}
      detail={t('common.missingDetail')}
      action={{ label: t('common.toVehicles'), onPress: () => navigation.popTo('Vehicles') }}
    />
  );
}
