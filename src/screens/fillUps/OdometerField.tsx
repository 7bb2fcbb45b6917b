import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/Notice';
import { timestampFor } from '@/domain/fillUps/fillUpForm';
import { type NearbyReading, type OdometerWarning, odometerWarning } from '@/domain/fillUps/warnings';
import { fromMetric } from '@/domain/units/units';
import { t } from '@/i18n';
import { formatDay, formatDistance } from '@/i18n/format';
import { askToConfirm } from '@/store/dialog';
import type { DistanceUnit, FillUpData } from '@contract/rows';
import { MissedFillUpNotice } from './MissedFillUpNotice';
import type { FillUpDraft } from './useFillUpDraft';

function describeWarning(warning: OdometerWarning, unit: DistanceUnit): string {
  if (warning.kind === 'longJump')
    return t('fillUps.warnings.longJump', { distance: formatDistance(warning.stepKm, unit) });
  return t(`fillUps.warnings.${warning.kind}`, { reading: formatDistance(warning.reading.km, unit) });
}

function describePrevious(previous: NearbyReading, typedKm: number | null, unit: DistanceUnit): string {
  const reading = formatDistance(previous.km, unit);
  const day = previous.day && formatDay(previous.day);
  if (typedKm === null || typedKm < previous.km) {
    return day ? t('fillUps.lastReading', { reading, day }) : t('fillUps.startReading', { reading });
  }
  const distance = formatDistance(typedKm - previous.km, unit);
  return day ? t('fillUps.sinceReading', { distance, reading, day }) : t('fillUps.sinceStart', { distance, reading });
}

function digitsOf(km: number | null | undefined, unit: DistanceUnit): number {
  return fromMetric(km ?? 0, unit).toFixed().length;
}

/** Resolves to false if the reading is out of order and the driver would rather change it. */
export async function confirmReading(
  { vehicle, original, readingsAt }: FillUpDraft,
  data: FillUpData,
): Promise<boolean> {
  const warning = odometerWarning(data, original, readingsAt(data.at));
  if (!warning || warning.kind === 'longJump') return true;
  return askToConfirm({
    title: t('fillUps.warnings.confirmTitle'),
    message: t('fillUps.warnings.confirmDetail', { warning: describeWarning(warning, vehicle.distanceUnit) }),
    confirmLabel: t('fillUps.warnings.confirm'),
  });
}

export function OdometerField({ draft }: { draft: FillUpDraft }) {
  const { control, vehicle, original, schema } = draft;
  const unit = vehicle.distanceUnit;
  const [isFocused, setIsFocused] = useState(false);
  const [text, clockTime] = useWatch({ control, name: ['odometer', 'clockTime'] });

  const odometerKm = schema.in.shape.odometer.safeParse(text).data ?? null;
  const at = timestampFor(clockTime, original);
  const around = draft.readingsAt(at);
  // Every reading is too low until its last digit is in.
  const isHalfTyped = isFocused && digitsOf(odometerKm, unit) < digitsOf(around.previous?.km, unit);
  const warning = isHalfTyped ? null : odometerWarning({ at, odometerKm }, original, around);

  return (
    <>
      <TextField
        control={control}
        name="odometer"
        label={t('fillUps.odometer')}
        unit={t(`units.${unit}`)}
        hint={around.previous ? describePrevious(around.previous, odometerKm, unit) : undefined}
        inputMode="decimal"
        autoFocus={!original}
        onFocusChange={setIsFocused}
      />
      {warning?.kind === 'longJump' && <MissedFillUpNotice draft={draft} message={describeWarning(warning, unit)} />}
      {warning && warning.kind !== 'longJump' && <Notice kind="warning" message={describeWarning(warning, unit)} />}
    </>
  );
}
