import { afterTyping, type AmountField, NOTHING_TYPED } from '../amounts';

function typed(keystrokes: [AmountField, string][], currency = 'USD') {
  let state = { texts: { quantity: '', totalCost: '', pricePerUnit: '' }, typing: NOTHING_TYPED };
  for (const [field, text] of keystrokes) {
    state = afterTyping(field, { ...state.texts, [field]: text }, state.typing, currency);
  }
  return state.texts;
}

const quantity = (text: string): [AmountField, string] => ['quantity', text];
const total = (text: string): [AmountField, string] => ['totalCost', text];
const price = (text: string): [AmountField, string] => ['pricePerUnit', text];

it('works out the quantity from total and price', () => {
  expect(typed([total('60'), price('1.5')]).quantity).toBe('40');
});

it('rounds the total half up', () => {
  expect(typed([quantity('10.03'), price('1.500')]).totalCost).toBe('15.05');
});

it.each([
  ['34,92', '1,759'],
  ['34.92', '1.759'],
])('makes 61.42 of %s at %s', (liters, perLiter) => {
  expect(typed([quantity(liters), price(perLiter)]).totalCost).toBe('61.42');
});

it.each(['1300', '1.300'])('reads a price of %s pesos as thirteen hundred', (perLiter) => {
  expect(typed([quantity('40'), price(perLiter)], 'CLP').totalCost).toBe('52000');
});

it('keeps all three when the computed one is typed over', () => {
  expect(typed([quantity('40'), price('1.500'), total(''), total('5'), total('55')])).toEqual({
    quantity: '40',
    pricePerUnit: '1.500',
    totalCost: '55',
  });
});

it('computes the field typed least recently', () => {
  expect(typed([quantity('40'), price('1.500'), total('55'), quantity('44')]).pricePerUnit).toBe('1.250');
});

it('clears a computed figure once its inputs are gone', () => {
  expect(typed([quantity('40'), total('60'), total('')]).pricePerUnit).toBe('');
});

it('computes no price for a quantity of zero', () => {
  expect(typed([total('60'), quantity('0')]).pricePerUnit).toBe('');
});
