import type { PropsWithChildren } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldRow';
import { GRADE_OPTIONS, VOLUME_OPTIONS } from '@/components/forms/options';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { CONFIDENT } from '@/domain/receipts/figures';
import type { Guess, ScanFields } from '@/domain/receipts/readReceipt';
import type { ScanFormValues } from '@/domain/receipts/scanForm';
import { SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';

/** Says how sure the reader is of the field inside, and highlights it if not very. */
function WithConfidence({ guess, children }: PropsWithChildren<{ guess: Guess | undefined }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSure = (guess?.confidence ?? 0) >= CONFIDENT;
  const doubt = t(guess ? 'scan.doubtful' : 'scan.notFound');

  return (
    <Column gap="xs" style={[styles.field, !isSure && styles.doubtful]}>
      {children}
      <Row gap="xs">
        <Icon
          name={isSure ? 'check-circle' : 'exclamation-triangle'}
          size={12}
          color={isSure ? 'good' : 'accentText'}
        />
        <AppText preset="caption" color={isSure ? 'good' : 'accentText'} style={styles.verdict}>
          {isSure ? t('scan.confident') : doubt}
        </AppText>
      </Row>
    </Column>
  );
}

export function ScannedFields({ control, fields }: { control: Control<ScanFormValues>; fields: ScanFields }) {
  const { t } = useTranslation();
  const unit = t(`units.${useWatch({ control, name: 'unit' })}`);
  const figures = [
    ['quantity', t('fillUps.quantity')],
    ['totalCost', t('fillUps.total')],
    ['pricePerUnit', t('fillUps.price', { unit })],
  ] as const;

  return (
    <>
      <FieldRow minWidth={150}>
        {figures.map(([name, label]) => (
          <WithConfidence key={name} guess={fields[name]}>
            <TextField control={control} name={name} label={label} inputMode="decimal" />
          </WithConfidence>
        ))}
        <WithConfidence guess={fields.station}>
          <TextField control={control} name="station" label={t('fillUps.station')} />
        </WithConfidence>
      </FieldRow>
      <WithConfidence guess={fields.date}>
        <DateField
          control={control}
          name="date"
          label={t('scan.date')}
          withTime={fields.time !== undefined}
          isOptional
        />
      </WithConfidence>
      <WithConfidence guess={fields.unit}>
        <ChoiceField control={control} name="unit" label={t('fillUps.quantityUnit')} options={VOLUME_OPTIONS} />
      </WithConfidence>
      <WithConfidence guess={fields.grade}>
        <ChoiceField control={control} name="grade" label={t('fillUps.grade')} options={GRADE_OPTIONS} />
      </WithConfidence>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { paddingLeft: SPACE.sm, borderLeftWidth: 4, borderColor: palette.border },
  doubtful: { borderColor: palette.accent },
  verdict: { flexShrink: 1 },
}));
