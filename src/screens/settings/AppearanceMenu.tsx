import { useTranslation } from 'react-i18next';
import { optionsOf } from '@/components/choice';
import { Menu, MenuChoice, MenuRow } from '@/components/Menu';
import { ACCENTS, THEMES } from '@/domain/settings/settings';
import { usePaidGate } from '@/hooks/useAccess';
import { usePlan } from '@/hooks/usePlan';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';

export function AppearanceMenu() {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const offerUpgrade = usePaidGate('appearance');
  const themeRow = { icon: 'adjust', label: t('settings.theme') };
  const accentRow = { icon: 'palette', label: t('settings.accent') };

  if (!isPaid) {
    return (
      <Menu title={t('settings.appearance')}>
        <MenuRow {...themeRow} value={t('upgrade.plus')} isLocked onPress={offerUpgrade} />
        <MenuRow {...accentRow} value={t('upgrade.plus')} isLocked onPress={offerUpgrade} />
      </Menu>
    );
  }
  return (
    <Menu title={t('settings.appearance')}>
      <MenuChoice
        {...themeRow}
        options={optionsOf(THEMES, (theme) => t(`settings.themes.${theme}`))}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <MenuChoice
        {...accentRow}
        options={optionsOf(ACCENTS, (accent) => t(`settings.accents.${accent}`))}
        value={settings.accent}
        onChange={(accent) => changeSettings({ accent })}
      />
    </Menu>
  );
}
