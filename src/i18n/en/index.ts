import { common, problems, units } from './common';
import { fillUps } from './fillUps';
import { onboarding, settings } from './settings';
import { vehicles } from './vehicles';

export const english = { common, fillUps, onboarding, problems, settings, units, vehicles };
