import { type Candidate, type Candidates, candidatesIn, LABELLED } from './candidates';

/** Below this, a field is highlighted. Only figures that multiply out reach it. */
export const CONFIDENT = 0.6;

interface Figure {
  value: number;
  decimals: number;
  confidence: number;
  row?: number;
}

type Name = keyof Candidates;
type Trio = Record<Name, Candidate>;
export type Figures = Partial<Record<Name, Figure>>;

function multipliesToTotal({ quantity, pricePerUnit, totalCost }: Trio): boolean {
  // A pump that stops at a round sum works the quantity out from it, so there it is the quantity that was rounded.
  const slack = Number.isInteger(totalCost.value) ? pricePerUnit.value / 10 ** quantity.decimals : 0;
  const isThreeNumbers = new Set([quantity.place, pricePerUnit.place, totalCost.place]).size === 3;
  // Anything times one is itself, as on a shop's line or a prepay slip.
  const provesNothing = quantity.value === 1 || pricePerUnit.value === 1;
  return (
    isThreeNumbers && !provesNothing && Math.abs(quantity.value * pricePerUnit.value - totalCost.value) < 0.01 + slack
  );
}

function evidenceFor({ quantity, pricePerUnit, totalCost }: Trio): number {
  const miss = Math.abs(quantity.value * pricePerUnit.value - totalCost.value);
  return (
    quantity.evidence +
    pricePerUnit.evidence +
    totalCost.evidence +
    (quantity.value > pricePerUnit.value ? 0.5 : 0) -
    miss
  );
}

function provenFigures(candidates: Candidates, isAboutFuel: boolean): Figures | null {
  const trios = candidates.quantity
    .flatMap((quantity) =>
      candidates.pricePerUnit.flatMap((pricePerUnit) =>
        candidates.totalCost.map((totalCost) => ({ quantity, pricePerUnit, totalCost })).filter(multipliesToTotal),
      ),
    )
    .sort((a, b) => evidenceFor(b) - evidenceFor(a));
  const [best] = trios;
  if (!best) return null;

  // Quantity and price multiply out the other way round too, so something else has to tell them apart.
  const isContested = trios.some(
    (trio) => trio.quantity.value !== best.quantity.value && evidenceFor(best) - evidenceFor(trio) < 0.9,
  );
  const confidence =
    isAboutFuel && !isContested ? Math.min(0.95, CONFIDENT + Math.max(0, evidenceFor(best)) / 25) : 0.5;
  return {
    quantity: { ...best.quantity, confidence },
    pricePerUnit: { ...best.pricePerUnit, confidence },
    totalCost: { ...best.totalCost, confidence },
  };
}

function bestLabelled(candidates: Candidate[]): Figure | undefined {
  const [best] = candidates.filter(({ evidence }) => evidence >= LABELLED).sort((a, b) => b.evidence - a.evidence);
  return best && { ...best, confidence: 0.5 };
}

function differsByOneDigit(figure: Figure, value: number): boolean {
  const read = figure.value.toFixed(figure.decimals);
  const worked = value.toFixed(figure.decimals);
  return read.length === worked.length && [...read].filter((digit, index) => digit !== worked[index]).length === 1;
}

/** Falls back on labels. A figure that is missing, or is one misread digit from fitting, is worked out from the others. */
function labelledFigures(candidates: Candidates): Figures {
  const figures = {
    quantity: bestLabelled(candidates.quantity),
    pricePerUnit: bestLabelled(candidates.pricePerUnit),
    totalCost: bestLabelled(candidates.totalCost),
  };
  const valueOf = (name: Name) => figures[name]?.value ?? NaN;
  const workedOut: [Name, value: number, decimals: number][] = [
    ['pricePerUnit', valueOf('totalCost') / valueOf('quantity'), 3],
    ['quantity', valueOf('totalCost') / valueOf('pricePerUnit'), 3],
    ['totalCost', valueOf('quantity') * valueOf('pricePerUnit'), 2],
  ];

  for (const [name, value, decimals] of workedOut) {
    const read = figures[name];
    if (value > 0 && (!read || differsByOneDigit(read, value)))
      return { ...figures, [name]: { decimals, ...read, value, confidence: 0.4 } };
  }
  return figures;
}

export function figuresIn(rows: string[], isAboutFuel: boolean): Figures {
  const candidates = candidatesIn(rows);
  const proven = provenFigures(candidates, isAboutFuel);
  return proven ?? (isAboutFuel ? labelledFigures(candidates) : { totalCost: bestLabelled(candidates.totalCost) });
}
