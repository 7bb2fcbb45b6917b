import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Suggestions } from '@/components/forms/Suggestions';
import { TextField } from '@/components/forms/TextField';
import { recentValues } from '@/domain/log/recent';
import type { FillUpDraft } from './useFillUpDraft';

export function StationField({ draft }: { draft: FillUpDraft }) {
  const { t } = useTranslation();
  const { control, others, fill } = draft;
  const typed = useWatch({ control, name: 'stationName' });
  const recent = useMemo(() => recentValues(others.entries, ({ fillUp }) => [fillUp.stationName]), [others]);

  return (
    <>
      <TextField control={control} name="stationName" label={t('fillUps.station')} autoCapitalize="words" />
      <Suggestions values={recent} chosen={[typed]} onPick={(stationName) => fill({ stationName })} />
    </>
  );
}
