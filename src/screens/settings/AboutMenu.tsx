import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Menu, MenuRow } from '@/components/Menu';
import { CONFIG } from '@/config';
import { usePlan } from '@/hooks/usePlan';
import { useBundledStationCount } from '@/hooks/useStations';
import { formatNumber, UNKNOWN } from '@/i18n/format';
import { showToast } from '@/store/toast';

export function AboutMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPaid } = usePlan();
  const stationCount = useBundledStationCount();
  const { version, supportEmail } = CONFIG;

  function writeToSupport() {
    const subject = t(isPaid ? 'settings.prioritySubject' : 'settings.supportSubject', { version });
    Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showToast(t('settings.noMailApp', { address: supportEmail })),
    );
  }

  return (
    <Menu title={t('settings.about')} note={t('stations.credit')}>
      <MenuRow
        icon="star"
        label={t('upgrade.plan')}
        value={t(isPaid ? 'upgrade.title' : 'upgrade.free')}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <MenuRow
        icon="envelope"
        label={t('settings.support')}
        value={isPaid ? t('settings.priority') : undefined}
        onPress={writeToSupport}
      />
      <MenuRow icon="user-shield" label={t('legal.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      <MenuRow
        icon="map-marker-alt"
        label={t('stations.bundled')}
        value={stationCount === undefined ? UNKNOWN : formatNumber(stationCount)}
      />
      <MenuRow icon="info-circle" label={t('settings.version')} value={version} />
    </Menu>
  );
}
