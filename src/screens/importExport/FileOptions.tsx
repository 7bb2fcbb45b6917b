import { useTranslation } from 'react-i18next';
import { optionsOf } from '@/components/choice';
import { DISTANCE_OPTIONS, VOLUME_OPTIONS } from '@/components/forms/options';
import { Menu, MenuChoice } from '@/components/Menu';
import { Notice } from '@/components/Notice';
import { ENCODINGS } from '@/domain/csv/lines';
import type { CsvSheet, FileChoices } from '@/domain/csv/sheet';
import { DATE_ORDERS, type DateOrder } from '@/domain/time/writtenDate';
import { ColumnsRow } from './ColumnsRow';

interface FileProps {
  sheet: CsvSheet;
  onChange: (choices: FileChoices) => void;
}

export function FileQuestions({ sheet, onChange }: FileProps) {
  const { t } = useTranslation();
  const dateAnswers = [...new Set<DateOrder>(['dmy', 'mdy', sheet.dateOrder])].map((dateOrder) => ({
    label: t(`transfer.dateOrders.${dateOrder}`),
    onPress: () => onChange({ dateOrder }),
  }));

  return sheet.questions.map(({ about, example = '' }, index) => (
    <Notice
      key={index}
      kind="warning"
      message={t(`transfer.questions.${about}`, { file: sheet.name, example })}
      actions={about === 'dateOrder' ? dateAnswers : []}
    />
  ));
}

export function FileOptions({ sheet, onChange }: FileProps) {
  const { t } = useTranslation();
  const { layout, choices, tables } = sheet;

  return (
    <Menu
      title={sheet.name}
      note={layout.app ? t('transfer.recognised', { app: layout.app }) : t('transfer.suggested')}
    >
      {tables.map(
        (table, index) =>
          table.holds !== 'facts' && (
            <ColumnsRow
              key={index}
              table={table}
              onChange={(columns) => onChange({ columns: { ...choices.columns, [index]: columns } })}
            />
          ),
      )}
      <MenuChoice
        icon="road"
        label={t('settings.distance')}
        options={DISTANCE_OPTIONS}
        value={sheet.distanceUnit ?? undefined}
        placeholder={t('transfer.asVehicle')}
        onChange={(distanceUnit) => onChange({ distanceUnit })}
      />
      <MenuChoice
        icon="gas-pump"
        label={t('settings.volume')}
        options={VOLUME_OPTIONS}
        value={sheet.volumeUnit === 'notLiquid' ? undefined : sheet.volumeUnit}
        placeholder={t('transfer.notLiquid')}
        onChange={(volumeUnit) => onChange({ volumeUnit })}
      />
      <MenuChoice
        icon="calendar-alt"
        label={t('transfer.dateOrder')}
        options={optionsOf(DATE_ORDERS, (order) => t(`transfer.dateOrders.${order}`))}
        value={sheet.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
      <MenuChoice
        icon="font"
        label={t('transfer.encoding')}
        options={optionsOf(ENCODINGS, (encoding) => t(`transfer.encodings.${encoding}`))}
        value={choices.encoding ?? 'utf-8'}
        onChange={(encoding) => onChange({ encoding, columns: {} })}
      />
    </Menu>
  );
}
