import countryToCurrency from 'country-to-currency';
import { z } from 'zod';
import { isCurrency } from '@/domain/money/money';
import { ECONOMY_UNITS } from '@/domain/units/units';
import { currencySchema, DISTANCE_UNITS, VOLUME_UNITS } from '@contract/rows';

export const THEMES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['amber', 'sky', 'emerald', 'rose', 'violet'] as const;

export const settingsSchema = z.object({
  distanceUnit: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  economyUnit: z.enum(ECONOMY_UNITS),
  currency: currencySchema,
  theme: z.enum(THEMES),
  accent: z.enum(ACCENTS),
  /** The vehicle that stays editable on the free tier. Null means the oldest. */
  editableVehicleId: z.string().nullable(),
  /** The state whose average fuel price to compare with. Null means the national average. */
  usState: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type Appearance = Pick<Settings, 'theme' | 'accent'>;

export const FREE_APPEARANCE: Appearance = { theme: 'system', accent: 'amber' };

type Units = Pick<Settings, 'distanceUnit' | 'volumeUnit' | 'economyUnit'>;

const REGION_CURRENCIES: Record<string, string> = countryToCurrency;

const US_GALLON_REGIONS = ['US', 'AS', 'GU', 'LR', 'MP', 'VI'];
const BRITISH_REGIONS = ['GB', 'GG', 'IM', 'JE'];
const KM_PER_LITER_REGIONS = ['BR', 'CL', 'DK', 'ID', 'IN', 'JP', 'KR', 'MX', 'PH', 'PK', 'TH'];

function unitsFor(region: string): Units {
  if (US_GALLON_REGIONS.includes(region)) return { distanceUnit: 'mi', volumeUnit: 'gal', economyUnit: 'mpg' };
  if (BRITISH_REGIONS.includes(region)) return { distanceUnit: 'mi', volumeUnit: 'L', economyUnit: 'mpgUk' };
  const economyUnit = KM_PER_LITER_REGIONS.includes(region) ? 'kmpl' : 'l100km';
  return { distanceUnit: 'km', volumeUnit: 'L', economyUnit };
}

export function defaultSettings(region: string): Settings {
  const currency = REGION_CURRENCIES[region];
  return {
    ...unitsFor(region),
    ...FREE_APPEARANCE,
    editableVehicleId: null,
    usState: null,
    currency: currency && isCurrency(currency) ? currency : 'USD',
  };
}
