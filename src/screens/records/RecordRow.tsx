import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { LogRow } from '@/components/LogRow';
import type { Vehicle, VehicleRecord } from '@/domain/log/entities';
import { recordName } from '@/i18n/dueText';
import { formatDistance, formatMoney, formatShortDay, joinDetails } from '@/i18n/format';

interface RecordRowProps {
  vehicle: Vehicle;
  record: VehicleRecord;
  accountId: string | undefined;
}

export const RecordRow = memo(function RecordRow({ vehicle, record, accountId }: RecordRowProps) {
  const navigation = useNavigation();
  return (
    <LogRow
      title={recordName(record)}
      subtitle={record.vendor}
      cost={formatMoney(record.cost, vehicle.currency)}
      details={joinDetails(
        formatShortDay(record.at),
        record.odometerKm !== null && formatDistance(record.odometerKm, vehicle.distanceUnit),
        record.notes,
      )}
      log={record}
      vehicle={vehicle}
      accountId={accountId}
      onPress={() => navigation.navigate('RecordEditor', { vehicleId: vehicle.id, recordId: record.id })}
    />
  );
});
