import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/Menu';
import { CONFIG } from '@/config';
import { usePlan } from '@/hooks/usePlan';
import { useBundledStationCount } from '@/hooks/useStations';
import { formatNumber, UNKNOWN } from '@/i18n/format';
import { SupportRow } from './SupportRow';

export function AboutMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPaid } = usePlan();
  const stationCount = useBundledStationCount();

  return (
    <Menu title={t('settings.about')} note={t('stations.credit')}>
      <MenuRow
        icon="star"
        label={t('upgrade.plan')}
        value={t(isPaid ? 'upgrade.title' : 'upgrade.free')}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <SupportRow />
      <MenuRow icon="user-shield" label={t('legal.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      <MenuRow
        icon="map-marker-alt"
        label={t('stations.bundled')}
        value={stationCount === undefined ? UNKNOWN : formatNumber(stationCount)}
      />
      <MenuRow icon="info-circle" label={t('settings.version')} value={CONFIG.version} />
    </Menu>
  );
}
