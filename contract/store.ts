export const APP_ID = 'app.brimlog';

/** The yearly subscription, under the same id in both stores. */
export const PRODUCT_ID = 'app.brimlog.plus.yearly';
