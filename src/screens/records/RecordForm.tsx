import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import { fallsDue } from '@/domain/due/dueItems';
import type { VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { useAskForReminders } from '@/hooks/useDueItems';
import { useDeleteRecord, useSaveRecord } from '@/hooks/useLogbook';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { signalSaved } from '@/services/haptics';
import { showToast } from '@/store/toast';
import type { RecordData } from '@contract/rows';
import { PaidRecordFields } from './PaidRecordFields';
import { RecordFields } from './RecordFields';
import { useRecordDraft } from './useRecordDraft';

interface RecordFormProps {
  logbook: Logbook;
  original: VehicleRecord | undefined;
  followsId: string | undefined;
}

export function RecordForm({ logbook, original, followsId }: RecordFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveRecord = useSaveRecord();
  const deleteRecord = useDeleteRecord();
  const askForReminders = useAskForReminders();
  const draft = useRecordDraft(logbook, original, followsId);
  const allowLeaving = useLeaveGuard(draft.form.formState.isDirty);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  async function save(data: RecordData) {
    await saveRecord({ ...original, ...data, id: draft.id, vehicleId: logbook.vehicle.id });
    signalSaved();
    leave();
    if (fallsDue(data)) askForReminders();
  }

  async function remove(record: VehicleRecord) {
    await deleteRecord(record);
    showToast(t('records.deleted'), { label: t('common.undo'), onPress: () => saveRecord(record) });
    leave();
  }

  return (
    <Form submitLabel={t('records.save')} onSubmit={draft.form.handleSubmit(save)}>
      <RecordFields draft={draft} />
      <PaidRecordFields draft={draft} />
      <TextField control={draft.control} name="notes" label={t('records.notes')} multiline />
      {original && <Button preset="danger" icon="trash" label={t('records.delete')} onPress={() => remove(original)} />}
    </Form>
  );
}
