import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldRow } from '@/components/forms/FieldRow';
import { VOLUME_OPTIONS } from '@/components/forms/options';
import { Picker } from '@/components/forms/Picker';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { afterTyping, type AmountField, NOTHING_TYPED } from '@/domain/fillUps/amounts';
import { currencySymbol } from '@/i18n/format';
import { SPACE } from '@/theme/scale';
import type { FillUpDraft } from './useFillUpDraft';

/** The quantity has its unit's button to hold as well. */
const SHARES = [1.2, 1, 0.9];

export function AmountFields({ draft }: { draft: FillUpDraft }) {
  const { t } = useTranslation();
  const { control, form, fill } = draft;
  const { currency } = draft.vehicle;
  const [typing, setTyping] = useState(NOTHING_TYPED);
  const quantityUnit = useWatch({ control, name: 'quantityUnit' });
  const unit = t(`units.${quantityUnit}`);

  function workOutTheThird(typed: AmountField) {
    const { quantity, totalCost, pricePerUnit } = form.getValues();
    const next = afterTyping(typed, { quantity, totalCost, pricePerUnit }, typing, currency);
    fill(next.texts);
    setTyping(next.typing);
  }

  function linked(name: AmountField) {
    const isComputed = typing.computed === name;
    return {
      control,
      name,
      isComputed,
      hint: isComputed ? t('fillUps.calculated') : undefined,
      inputMode: 'decimal',
      selectTextOnFocus: isComputed,
      onChangeText: () => workOutTheThird(name),
    } as const;
  }

  const unitPicker = (
    <Picker
      label={t('fillUps.quantityUnit')}
      options={VOLUME_OPTIONS}
      value={quantityUnit}
      onChange={(chosen) => fill({ quantityUnit: chosen })}
    >
      {(chosen, open) => (
        <Touchable label={`${t('fillUps.quantityUnit')}: ${chosen}`} onPress={open} style={styles.unit}>
          <AppText preset="detail" color="muted">
            {unit}
          </AppText>
          <Icon name="caret-down" size={12} color="muted" />
        </Touchable>
      )}
    </Picker>
  );

  return (
    <FieldRow shares={SHARES}>
      <TextField {...linked('quantity')} label={t('fillUps.quantity')} accessory={unitPicker} />
      <TextField {...linked('totalCost')} label={t('fillUps.total')} unit={currencySymbol(currency)} />
      <TextField {...linked('pricePerUnit')} label={t('fillUps.price', { unit })} unit={currencySymbol(currency)} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, marginRight: -10 },
});
