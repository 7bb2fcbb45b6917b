import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Option, optionsOf } from '@/components/choice';
import { Field } from '@/components/forms/Field';
import { PickerInput } from '@/components/forms/PickerInput';
import { MenuRow } from '@/components/Menu';
import { Column } from '@/components/Stack';
import { type Columns, type CsvField, LOG_FIELDS } from '@/domain/csv/fields';
import type { SheetTable } from '@/domain/csv/sheet';
import { joinDetails } from '@/i18n/format';
import { SPACE } from '@/theme/scale';

/** A row that opens to show what each column of a table is read as. */
export function ColumnsRow({ table, onChange }: { table: SheetTable; onChange: (columns: Columns) => void }) {
  const { t } = useTranslation();
  const { headers, columns, lines } = table;
  const [isOpen, setIsOpen] = useState(table.holds === null);
  const options: Option<CsvField | null>[] = [
    { value: null, label: t('transfer.leftOut') },
    ...optionsOf(LOG_FIELDS, (field) => t(`transfer.fields.${field}`)),
  ];

  function assign(field: CsvField | null, column: number) {
    const next = columns.map((other) => (other === field ? null : other));
    next[column] = field;
    onChange(next);
  }

  return (
    <>
      <MenuRow
        icon="columns"
        label={t(table.holds === 'records' ? 'transfer.recordColumns' : 'transfer.columns')}
        value={t('transfer.columnsUsed', { used: columns.filter(Boolean).length, all: columns.length })}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Column style={styles.columns}>
          {headers.map((header, column) => {
            const label = header || t('transfer.column', { number: column + 1 });
            return (
              <Field key={column} label={joinDetails(label, lines[0]?.cells[column]?.slice(0, 30))}>
                <PickerInput
                  label={label}
                  options={options}
                  value={columns[column] ?? null}
                  placeholder={t('transfer.appColumn')}
                  onChange={(field) => assign(field, column)}
                />
              </Field>
            );
          })}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ columns: { padding: SPACE.lg, paddingTop: 0 } });
