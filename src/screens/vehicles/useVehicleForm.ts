import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { vehicleFormSchema, type VehicleFormValues, vehicleFormValues } from '@/domain/vehicles/vehicleForm';
import { useSettings } from '@/hooks/useSettings';
import type { VehicleData } from '@contract/rows';

export function useVehicleForm(original: VehicleData) {
  const { volumeUnit } = useSettings();
  return useForm<VehicleFormValues, unknown, VehicleData>({
    defaultValues: vehicleFormValues(original, volumeUnit),
    resolver: (values, ...rest) => zodResolver(vehicleFormSchema(original, values, volumeUnit))(values, ...rest),
  });
}
