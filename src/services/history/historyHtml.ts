import escape from 'escape-html';
import { averageEconomy } from '@/domain/economy/fuelHistory';
import { lastOdometerKm } from '@/domain/economy/odometer';
import type { VehicleRecord } from '@/domain/log/entities';
import { type Logbook, recordSpend } from '@/domain/log/logbook';
import { today } from '@/domain/time/calendar';
import type { EconomyUnit } from '@/domain/units/units';
import { t } from '@/i18n';
import { recordName } from '@/i18n/dueText';
import { formatDistance, formatEconomy, formatFullDay, formatMoney, joinDetails } from '@/i18n/format';

const STYLE = `
  @page { margin: 18mm; }
  body { margin: 0; font: 10.5pt/1.45 -apple-system, Roboto, 'Segoe UI', sans-serif; color: #111827; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 20pt 0 6pt; font-size: 13pt; }
  header { padding-bottom: 10pt; border-bottom: 3pt solid #D97706; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt; }
  dd { margin: 0; font-weight: 600; }
  dt, th, footer, .muted { color: #5B6472; font-size: 9pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6pt 10pt 6pt 0; border-bottom: 0.5pt solid #D1D5DB; text-align: left; vertical-align: top; white-space: nowrap; }
  .work { width: 100%; white-space: pre-wrap; overflow-wrap: anywhere; }
  .cost { padding-right: 0; text-align: right; }
  footer { margin-top: 14pt; }
`;

/** The only way that text gets into the page, so that all of it is escaped. Empty text gives no element. */
function element(tag: string, text: string | null, className = ''): string {
  return text ? `<${tag} class="${className}">${escape(text)}</${tag}>` : '';
}

function facts(logbook: Logbook, economyUnit: EconomyUnit): string {
  const { vehicle, history } = logbook;
  const economy = averageEconomy(history.entries);
  const known: [label: string, value: string | null][] = [
    [t('vehicles.odometer'), formatDistance(lastOdometerKm(logbook), vehicle.distanceUnit)],
    [t('vehicles.fuelType'), t(`vehicles.fuelTypes.${vehicle.fuelType}`)],
    [t('ownership.averageEconomy'), economy ? formatEconomy(economy, economyUnit) : null],
    [t('vehicles.plate'), vehicle.plate],
    [t('vehicles.vin'), vehicle.vin],
    [t('vehicles.boughtOn'), vehicle.boughtOn && formatFullDay(vehicle.boughtOn)],
  ];
  return known
    .map(([label, value]) => (value ? `<div>${element('dt', label)}${element('dd', value)}</div>` : ''))
    .join('');
}

function work(record: VehicleRecord): string {
  return [
    element('strong', recordName(record)),
    element('div', joinDetails(record.category && t(`records.types.${record.type}`), record.vendor), 'muted'),
    element('div', record.notes),
    element('div', record.parts && `${t('records.parts')}: ${record.parts}`),
  ].join('');
}

/** A vehicle and its records as a page to print for a buyer. What the vehicle itself cost is never on it. */
export function historyHtml(logbook: Logbook, options: { withCosts: boolean; economyUnit: EconomyUnit }): string {
  const { vehicle, records } = logbook;
  const cost = (tag: string, text: string) => (options.withCosts ? element(tag, text, 'cost') : '');
  const total = formatMoney(recordSpend(records), vehicle.currency);

  const rows = [...records].reverse().map(
    (record) => `<tr>
      ${element('td', formatFullDay(record.at))}
      ${element('td', formatDistance(record.odometerKm, vehicle.distanceUnit))}
      <td class="work">${work(record)}</td>
      ${cost('td', formatMoney(record.cost, vehicle.currency))}
    </tr>`,
  );

  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        ${element('title', joinDetails(vehicle.name, t('ownership.history')))}
        <style>${STYLE}</style>
      </head>
      <body>
        <header>
          ${element('h1', vehicle.name)}
          ${element('div', joinDetails(vehicle.make, vehicle.model, vehicle.year))}
        </header>
        <dl>${facts(logbook, options.economyUnit)}</dl>
        ${element('h2', t('ownership.history'))}
        <table>
          <thead><tr>
            ${element('th', t('records.date'))}
            ${element('th', t('vehicles.odometer'))}
            ${element('th', t('ownership.work'))}
            ${cost('th', t('records.cost'))}
          </tr></thead>
          <tbody>${rows.join('')}</tbody>
        </table>
        ${cost('h2', `${t('fillUps.total')}: ${total}`)}
        ${element('footer', t('ownership.footer', { count: records.length, day: formatFullDay(today()) }))}
      </body>
    </html>`;
}
