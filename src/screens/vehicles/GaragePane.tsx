import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Page, PageScroll } from '@/components/Page';
import { TitleBar } from '@/components/TitleBar';
import type { Vehicle } from '@/domain/log/entities';
import { usePaidGate } from '@/hooks/useAccess';
import { useGarage } from '@/hooks/useGarage';
import { Invitations } from '../sharing/Invitations';
import { SignedOutNotice } from '../sync/SignedOutNotice';
import { DueBanner } from './DueBanner';
import { GarageCard } from './GarageCard';

/** The list of vehicles: the first screen on a phone, and the side pane where there is room. */
export function GaragePane({ openVehicleId }: { openVehicleId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const garage = useGarage();
  const ifRoom = usePaidGate('vehicles');
  const archived = garage.filter((vehicle) => vehicle.status === 'archived');

  function open(screen: 'Analytics' | 'ImportExport' | 'Settings' | 'Sync') {
    navigation.navigate(screen, undefined, { pop: true });
  }

  function cardOf(vehicle: Vehicle) {
    return <GarageCard key={vehicle.id} vehicle={vehicle} isOpen={vehicle.id === openVehicleId} />;
  }

  const add = { label: t('vehicles.add'), onPress: () => ifRoom(() => navigation.navigate('VehicleEditor')) };

  return (
    <>
      <TitleBar title={t('vehicles.title')}>
        {garage.length > 0 && (
          <IconButton icon="chart-bar" label={t('analytics.title')} onPress={() => open('Analytics')} />
        )}
        <IconButton icon="cog" label={t('settings.title')} onPress={() => open('Settings')} />
      </TitleBar>
      <Page>
        <PageScroll>
          <SignedOutNotice />
          <Invitations />
          <DueBanner />
          {garage.filter((vehicle) => vehicle.status === 'active').map(cardOf)}
          {garage.length > 0 ? (
            <Button {...add} preset="outline" icon="plus" />
          ) : (
            <EmptyState icon="car" title={t('vehicles.emptyTitle')} detail={t('vehicles.emptyDetail')} action={add}>
              <View>
                <Button preset="plain" label={t('vehicles.importHistory')} onPress={() => open('ImportExport')} />
                <Button preset="plain" label={t('vehicles.signIn')} onPress={() => open('Sync')} />
              </View>
            </EmptyState>
          )}
          {archived.length > 0 && (
            <Disclosure label={t('vehicles.archived', { count: archived.length })}>{archived.map(cardOf)}</Disclosure>
          )}
        </PageScroll>
      </Page>
    </>
  );
}
