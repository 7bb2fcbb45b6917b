import type { PropsWithChildren } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProblem } from '@/domain/forms/fields';
import { Announced } from '../Announced';
import { AppText } from '../AppText';
import { Column } from '../Stack';

/** How a field finds its value in a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
}

/** A label above an input, and a hint or an error below it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText preset="detail" color="muted" aria-hidden>
        {label}
      </AppText>
      {children}
      {error && (
        <Announced preset="caption" color="bad">
          {t(`problems.${error.message as FieldProblem}`)}
        </Announced>
      )}
      {hint && !error && (
        <AppText preset="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
