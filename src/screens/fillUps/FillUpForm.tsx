import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { Form } from '@/components/forms/Form';
import { GRADE_OPTIONS } from '@/components/forms/options';
import type { FillUp } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { useDeleteFillUp, useSaveFillUp } from '@/hooks/useLogbook';
import type { StackNavigation } from '@/navigation/routes';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { signalSaved } from '@/services/haptics';
import { showToast } from '@/store/toast';
import type { FillUpData } from '@contract/rows';
import { AmountFields } from './AmountFields';
import { ExtraFields } from './ExtraFields';
import { confirmReading, OdometerField } from './OdometerField';
import { StationField } from './StationField';
import { TankSummary } from './TankSummary';
import { useFillUpDraft } from './useFillUpDraft';

export function FillUpForm({ logbook, original }: { logbook: Logbook; original: FillUp | undefined }) {
  const { vehicle } = logbook;
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const saveFillUp = useSaveFillUp();
  const deleteFillUp = useDeleteFillUp();
  const draft = useFillUpDraft(logbook, original);
  const allowLeaving = useLeaveGuard(draft.form.formState.isDirty);

  function leave() {
    allowLeaving();
    if (original) navigation.goBack();
    else navigation.popTo('VehicleDetail', { vehicleId: vehicle.id, screen: 'Fuel' });
  }

  async function save(data: FillUpData) {
    if (!(await confirmReading(draft, data))) return;
    await saveFillUp(draft.toFillUp(data));
    signalSaved();
    leave();
  }

  async function remove(fillUp: FillUp) {
    await deleteFillUp(fillUp);
    showToast(t('fillUps.deleted'), { label: t('common.undo'), onPress: () => saveFillUp(fillUp) });
    leave();
  }

  return (
    <Form submitLabel={t('fillUps.save')} onSubmit={draft.form.handleSubmit(save)}>
      <OdometerField draft={draft} />
      <AmountFields draft={draft} />
      <TankSummary draft={draft} />
      <ChoiceField control={draft.control} name="grade" label={t('fillUps.grade')} options={GRADE_OPTIONS} />
      <StationField draft={draft} />
      <DateField control={draft.control} name="clockTime" label={t('fillUps.when')} withTime />
      <ExtraFields draft={draft} />
      {original && <Button preset="danger" icon="trash" label={t('fillUps.delete')} onPress={() => remove(original)} />}
    </Form>
  );
}
