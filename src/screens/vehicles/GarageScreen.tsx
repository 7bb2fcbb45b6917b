import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PageScroll } from '@/components/Page';
import { usePaidGate } from '@/hooks/useAccess';
import { useGarage } from '@/hooks/useGarage';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { Invitations } from '../sharing/Invitations';
import { DueBanner } from './DueBanner';
import { GarageCard } from './GarageCard';

export function GarageScreen({ navigation }: ScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const garage = useGarage();
  const ifRoom = usePaidGate('vehicles');
  const active = garage.filter((vehicle) => vehicle.status === 'active');
  const archived = garage.filter((vehicle) => vehicle.status === 'archived');
  const add = { label: t('vehicles.add'), onPress: () => ifRoom(() => navigation.navigate('VehicleEditor')) };

  const actions = (
    <>
      {garage.length > 0 && (
        <IconButton icon="chart-bar" label={t('analytics.title')} onPress={() => navigation.navigate('Analytics')} />
      )}
      <IconButton icon="cog" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <Screen title={t('vehicles.title')} actions={actions}>
      <PageScroll>
        <Invitations />
        <DueBanner />
        {active.map((vehicle) => (
          <GarageCard key={vehicle.id} vehicle={vehicle} />
        ))}
        {garage.length > 0 ? (
          <Button {...add} preset="outline" icon="plus" />
        ) : (
          <EmptyState icon="car" title={t('vehicles.emptyTitle')} detail={t('vehicles.emptyDetail')} action={add}>
            <View>
              <Button
                preset="plain"
                label={t('vehicles.importHistory')}
                onPress={() => navigation.navigate('ImportExport')}
              />
              <Button preset="plain" label={t('vehicles.signIn')} onPress={() => navigation.navigate('Sync')} />
            </View>
          </EmptyState>
        )}
        {archived.length > 0 && (
          <Disclosure label={t('vehicles.archived', { count: archived.length })}>
            {archived.map((vehicle) => (
              <GarageCard key={vehicle.id} vehicle={vehicle} />
            ))}
          </Disclosure>
        )}
      </PageScroll>
    </Screen>
  );
}
