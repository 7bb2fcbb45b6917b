import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Menu, MenuRow } from '@/components/Menu';
import { CONFIG } from '@/config';
import { showToast } from '@/store/toast';

export function AboutMenu() {
  const { t } = useTranslation();
  const { version, supportEmail } = CONFIG;

  function writeToSupport() {
    const subject = t('settings.supportSubject', { version });
    Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showToast(t('settings.noMailApp', { address: supportEmail })),
    );
  }

  return (
    <Menu title={t('settings.about')}>
      <MenuRow icon="envelope" label={t('settings.support')} onPress={writeToSupport} />
      <MenuRow icon="info-circle" label={t('settings.version')} value={version} />
    </Menu>
  );
}
