import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/forms/SwitchField';
import { Notice } from '@/components/Notice';
import { economyOnceSaved } from '@/domain/economy/fuelHistory';
import { purchaseOf } from '@/domain/fillUps/fillUpForm';
import { overfilledTankLiters } from '@/domain/fillUps/warnings';
import { mismatchedTotal } from '@/domain/money/purchase';
import { useSettings } from '@/hooks/useSettings';
import { formatEconomy, formatMoney, formatVolume } from '@/i18n/format';
import { MissedFillUpNotice } from './MissedFillUpNotice';
import type { FillUpDraft } from './useFillUpDraft';

/** What the figures typed so far come to: any doubts about them, and this tank's economy. */
export function TankSummary({ draft }: { draft: FillUpDraft }) {
  const { t } = useTranslation();
  const { economyUnit } = useSettings();
  const { control, vehicle, others, schema, toFillUp } = draft;

  // The whole history is worked through again, which must not hold up the keystroke.
  const values = useDeferredValue(useWatch({ control }));
  const typed = useMemo(() => {
    // Economy needs no cost, so it shows before one is typed.
    const hasCost = values.totalCost || values.pricePerUnit;
    return schema.safeParse(hasCost ? values : { ...values, totalCost: '0' }).data;
  }, [schema, values]);
  const economy = useMemo(() => typed && economyOnceSaved(others, toFillUp(typed)), [others, toFillUp, typed]);
  const expectedTotal = typed ? mismatchedTotal(purchaseOf(typed), vehicle.currency) : null;
  const tankLiters = typed ? overfilledTankLiters(typed, vehicle) : null;

  function detail() {
    if (economy) return t('fillUps.thisTank', { economy: formatEconomy(economy, economyUnit) });
    return t(values.filledTank ? 'fillUps.filledTankHint' : 'fillUps.countsTowardNext');
  }

  return (
    <>
      {expectedTotal !== null && (
        <Notice
          kind="warning"
          message={t('fillUps.warnings.mismatch', { expected: formatMoney(expectedTotal, vehicle.currency) })}
        />
      )}
      {typed && tankLiters !== null && (
        <MissedFillUpNotice
          draft={draft}
          message={t('fillUps.warnings.overTank', { tank: formatVolume(tankLiters, typed.quantityUnit, 1) })}
        />
      )}
      <SwitchField
        control={control}
        name="filledTank"
        label={t('fillUps.filledTank')}
        detail={detail()}
        detailColor={economy ? 'accentText' : 'muted'}
      />
    </>
  );
}
