import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MenuRow } from '@/components/Menu';
import { CONFIG } from '@/config';
import { usePlan } from '@/hooks/usePlan';
import { showToast } from '@/store/toast';

export function SupportRow() {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const { version, supportEmail } = CONFIG;

  function writeToSupport() {
    const subject = t(isPaid ? 'settings.prioritySubject' : 'settings.supportSubject', { version });
    Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(() =>
      showToast(t('settings.noMailApp', { address: supportEmail })),
    );
  }

  return (
    <MenuRow
      icon="envelope"
      label={t('settings.support')}
      value={isPaid ? t('settings.priority') : undefined}
      onPress={writeToSupport}
    />
  );
}
