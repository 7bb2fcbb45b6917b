import { mismatchedTotal } from '../purchase';

it('accepts a total exactly 1% from quantity × price', () => {
  expect(mismatchedTotal({ quantity: 40, pricePerUnit: 1.5, totalCost: 6060 }, 'USD')).toBeNull();
});

it('questions a total more than 1% away', () => {
  expect(mismatchedTotal({ quantity: 40, pricePerUnit: 1.5, totalCost: 6061 }, 'USD')).toBe(6000);
});
