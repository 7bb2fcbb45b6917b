import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { fillUpsExcept, fuelHistory } from '@/domain/economy/fuelHistory';
import {
  blankFillUpValues,
  fillUpFormSchema,
  type FillUpFormValues,
  fillUpFormValues,
  usualGrade,
} from '@/domain/fillUps/fillUpForm';
import { readingsAround } from '@/domain/fillUps/warnings';
import type { FillUp } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { useApp } from '@/hooks/useApp';
import { useSettings } from '@/hooks/useSettings';
import { useReviewedScan } from '@/store/reviewedScan';
import type { FillUpData } from '@contract/rows';

/** The fill-up being typed, and what each part of the editor needs to know around it. */
export function useFillUpDraft({ vehicle, history, records }: Logbook, original: FillUp | undefined) {
  const { newId } = useApp();
  const { volumeUnit } = useSettings();
  // Chosen once, so that saving twice stores one row.
  const [id] = useState(() => original?.id ?? newId());
  const [others] = useState(() => (original ? fuelHistory(fillUpsExcept(history, original.id)) : history));
  const schema = useMemo(() => fillUpFormSchema(vehicle, original), [vehicle, original]);
  const grade = others.entries.at(-1)?.fillUp.grade ?? usualGrade(vehicle.fuelType);

  const form = useForm<FillUpFormValues, unknown, FillUpData>({
    defaultValues: original ? fillUpFormValues(original, vehicle) : blankFillUpValues(grade, volumeUnit),
    resolver: zodResolver(schema),
  });

  function toFillUp(data: FillUpData): FillUp {
    return { ...original, ...data, id, vehicleId: vehicle.id };
  }

  function readingsAt(at: string) {
    return readingsAround({ vehicle, history: others, records }, at);
  }

  /** Fills fields on the driver's behalf, as if they had been typed. */
  function fill(values: Partial<FillUpFormValues>) {
    form.setValues(values, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  const { key } = useRoute();
  useEffect(() => useReviewedScan.subscribe(({ editorKey, values }) => editorKey === key && fill(values)));

  return { vehicle, original, others, schema, form, control: form.control, toFillUp, readingsAt, fill };
}

export type FillUpDraft = ReturnType<typeof useFillUpDraft>;
