import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { nextDueAfter } from '@/domain/due/followUp';
import { lastOdometerKm } from '@/domain/economy/odometer';
import type { VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { blankRecord, recordFormSchema, recordFormValues, type RecordFormValues } from '@/domain/records/recordForm';
import { today } from '@/domain/time/calendar';
import { useApp } from '@/hooks/useApp';
import { usePlan } from '@/hooks/usePlan';
import type { RecordData } from '@contract/rows';

function startingRecord(logbook: Logbook, followed: VehicleRecord | undefined): RecordData {
  const blank = blankRecord(today(), logbook.vehicle.currency);
  if (!followed) return blank;

  const { type, category, vendor, parts } = followed;
  const nextDue = nextDueAfter(followed, { at: blank.at, odometerKm: lastOdometerKm(logbook) }, logbook.records);
  return { ...blank, type, category, vendor, parts, ...nextDue };
}

/** The record being typed. Its form holds the paid fields on every tier, so an edit never drops them. */
export function useRecordDraft(logbook: Logbook, original: VehicleRecord | undefined, followsId: string | undefined) {
  const { newId } = useApp();
  const { vehicle, records } = logbook;
  const { isPaid } = usePlan();
  const due = records.find((record) => record.id === followsId);
  // Without Plus, a carried-on target could be neither changed nor cleared.
  const followed = due && !isPaid ? { ...due, parts: null, nextDueDate: null, nextDueOdometerKm: null } : due;
  const [id] = useState(() => original?.id ?? newId());
  const [start] = useState(() => original ?? startingRecord(logbook, followed));
  const schema = useMemo(() => recordFormSchema(vehicle, start), [vehicle, start]);
  const defaultValues = recordFormValues(start, vehicle);
  const form = useForm<RecordFormValues, unknown, RecordData>({ defaultValues, resolver: zodResolver(schema) });
  const suggested = useRef(defaultValues);

  /** Moves the next-due fields along with the date and the reading, unless the driver has typed their own. */
  function carryIntervalOn() {
    const { at, odometer } = form.getValues();
    if (!followed || !at) return;

    const odometerKm = schema.in.shape.odometer.safeParse(odometer).data ?? lastOdometerKm(logbook);
    const next = recordFormValues({ ...start, ...nextDueAfter(followed, { at, odometerKm }, records) }, vehicle);
    for (const field of ['nextDueDate', 'nextDueOdometer'] as const) {
      if (form.getValues(field) === suggested.current[field]) form.setValue(field, next[field]);
    }
    suggested.current = next;
  }

  return { id, logbook, start, form, control: form.control, carryIntervalOn };
}

export type RecordDraft = ReturnType<typeof useRecordDraft>;
