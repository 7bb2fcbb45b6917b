import { useTranslation } from 'react-i18next';
import { CURRENCY_OPTIONS, DISTANCE_OPTIONS, ECONOMY_OPTIONS, VOLUME_OPTIONS } from '@/components/forms/options';
import { Menu, MenuChoice } from '@/components/Menu';
import { ownedInOtherUnit } from '@/domain/vehicles/garage';
import { useGarage, useSwitchDistanceUnit } from '@/hooks/useGarage';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { askToConfirm } from '@/store/dialog';
import type { DistanceUnit } from '@contract/rows';

export function UnitsMenu() {
  const { t } = useTranslation();
  const settings = useSettings();
  const garage = useGarage();
  const changeSettings = useChangeSettings();
  const switchVehicles = useSwitchDistanceUnit();

  async function changeDistanceUnit(distanceUnit: DistanceUnit) {
    await changeSettings({ distanceUnit });
    if (ownedInOtherUnit(garage, distanceUnit).length === 0) return;

    const confirmed = await askToConfirm({
      title: t('settings.switchTitle'),
      message: t('settings.switchDetail', { unit: t(`units.${distanceUnit}`) }),
      confirmLabel: t('settings.switch'),
      cancelLabel: t('settings.keepUnits'),
    });
    if (confirmed) await switchVehicles(distanceUnit);
  }

  return (
    <Menu title={t('settings.units')} note={t('settings.unitsNote')}>
      <MenuChoice
        icon="road"
        label={t('settings.distance')}
        options={DISTANCE_OPTIONS}
        value={settings.distanceUnit}
        onChange={changeDistanceUnit}
      />
      <MenuChoice
        icon="gas-pump"
        label={t('settings.volume')}
        options={VOLUME_OPTIONS}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => changeSettings({ volumeUnit })}
      />
      <MenuChoice
        icon="tachometer-alt"
        label={t('settings.economy')}
        options={ECONOMY_OPTIONS}
        value={settings.economyUnit}
        onChange={(economyUnit) => changeSettings({ economyUnit })}
      />
      <MenuChoice
        icon="coins"
        label={t('settings.currency')}
        options={CURRENCY_OPTIONS}
        value={settings.currency}
        onChange={(currency) => changeSettings({ currency })}
      />
    </Menu>
  );
}
