import { CURRENCIES } from '@/domain/money/money';
import { ECONOMY_UNITS } from '@/domain/units/units';
import { t } from '@/i18n';
import { DISTANCE_UNITS, GRADES, VOLUME_UNITS } from '@contract/rows';
import { optionsOf } from '../choice';

export const DISTANCE_OPTIONS = optionsOf(DISTANCE_UNITS, (unit) => t(`units.names.${unit}`));
export const VOLUME_OPTIONS = optionsOf(VOLUME_UNITS, (unit) => t(`units.names.${unit}`));
export const ECONOMY_OPTIONS = optionsOf(ECONOMY_UNITS, (unit) => t(`units.names.${unit}`));
export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
export const GRADE_OPTIONS = optionsOf(GRADES, (grade) => t(`fillUps.grades.${grade}`));
