export { common, problems, units } from './common';
export { fillUps } from './fillUps';
export { legal } from './legal';
export { refusals } from './refusals';
export { onboarding, settings } from './settings';
export { upgrade } from './upgrade';
export { vehicles } from './vehicles';
export { due, ownership, records } from './records';
export { backup, transfer } from './transfer';
