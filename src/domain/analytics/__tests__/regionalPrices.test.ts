import { addToDay, monthOf } from '@/domain/time/calendar';
import { toMetric } from '@/domain/units/units';
import { LAST_PRICED_MONTH, regionalPrice } from '../regionalPrices';

it('gives California its own figures', () => {
  expect(toMetric(regionalPrice('CA', 'diesel', '2010-01') ?? 0, 'gal')).toBeCloseTo(2.997);
});

it('gives two states of one region the same figure', () => {
  expect(regionalPrice('TX', 'regular', '2020-06')).toBe(regionalPrice('LA', 'regular', '2020-06'));
});

it('ends where the data ends', () => {
  expect(regionalPrice(null, 'regular', monthOf(addToDay(`${LAST_PRICED_MONTH}-01`, 1, 'month')))).toBeNull();
});
