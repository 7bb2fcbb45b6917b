import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { type ImportPlan, inFileOrder } from '@/domain/import/plan';
import type { ReadLog } from '@/domain/import/readSource';
import { dayOf } from '@/domain/time/calendar';
import { recordName } from '@/i18n/dueText';
import { formatDistance, formatFillUp, formatFullDay, formatMoney, joinDetails } from '@/i18n/format';
import type { VehicleData } from '@contract/rows';
import { SkippedLine } from './SkippedRows';

const PREVIEW_ROWS = 20;

function PreviewLine({ log, vehicle }: { log: ReadLog; vehicle: VehicleData }) {
  const { t } = useTranslation();
  const { currency, distanceUnit } = vehicle;
  const { kind, data } = log;
  const reading = data.odometerKm !== null && formatDistance(data.odometerKm, distanceUnit);

  return (
    <Column gap="xs" accessible>
      <Row spread>
        <AppText preset="label">{formatFullDay(dayOf(data.at))}</AppText>
        <AppText preset="label">{formatMoney(kind === 'fillUp' ? data.totalCost : data.cost, currency)}</AppText>
      </Row>
      <AppText preset="detail" color="muted">
        {kind === 'fillUp'
          ? joinDetails(formatFillUp(data, vehicle), !data.filledTank && t('fillUps.badges.partial'), data.stationName)
          : joinDetails(recordName(data), reading, data.vendor)}
      </AppText>
    </Column>
  );
}

export function ImportPreview({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const taken = plan.vehicles.flatMap(({ logs, after }) =>
    logs.slice(0, PREVIEW_ROWS).map((log) => ({ ...log, vehicle: after })),
  );
  const rows = [...taken, ...plan.skipped.slice(0, PREVIEW_ROWS)].sort(inFileOrder).slice(0, PREVIEW_ROWS);

  if (rows.length === 0) return null;
  return (
    <Section title={t('transfer.preview', { count: rows.length })}>
      {rows.map((row, index) =>
        'cause' in row ? (
          <SkippedLine key={index} row={row} />
        ) : (
          <PreviewLine key={index} log={row} vehicle={row.vehicle} />
        ),
      )}
    </Section>
  );
}
