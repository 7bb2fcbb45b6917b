import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuChoice, MenuRow } from '@/components/Menu';
import { useExport } from '@/hooks/useExport';
import { useGarage } from '@/hooks/useGarage';
import { vehicleOptions } from '../vehicles/vehicleOptions';

const KINDS = [
  ['fillUps', 'gas-pump'],
  ['records', 'tools'],
  ['vehicles', 'car'],
] as const;

export function ExportMenu() {
  const { t } = useTranslation();
  const garage = useGarage();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const exportCsv = useExport(garage.filter(({ id }) => vehicleId === null || id === vehicleId));
  const options = [{ value: null, label: t('transfer.allVehicles') }, ...vehicleOptions(garage)];

  if (garage.length === 0) return null;
  return (
    <Menu title={t('transfer.export')} note={t('transfer.exportNote')}>
      <MenuChoice
        icon="filter"
        label={t('transfer.vehicle')}
        options={options}
        value={vehicleId}
        onChange={setVehicleId}
      />
      {KINDS.map(([kind, icon]) => (
        <MenuRow
          key={kind}
          icon={icon}
          label={t('transfer.exportKind', { kind: t(`transfer.kinds.${kind}`) })}
          onPress={() => exportCsv(kind)}
        />
      ))}
    </Menu>
  );
}
