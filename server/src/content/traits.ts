export const TRAITS = [
  'steady',
  'curious',
  'bold',
  'tender',
  'playful',
  'reflective',
  'independent',
  'generous',
] as const;

export type Trait = (typeof TRAITS)[number];

/** The three highest-ranked traits, strongest first. */
export type TopTraits = [Trait, Trait, Trait];

export function getOtherTraits(trait: Trait): Trait[] {
  return TRAITS.filter(otherTrait => otherTrait !== trait);
}

export function getLaterTraits(trait: Trait): Trait[] {
  return TRAITS.slice(TRAITS.indexOf(trait) + 1);
}

export function mapTraits<Value>(
  getValue: (trait: Trait) => Value,
): Record<Trait, Value> {
  const entries = TRAITS.map(trait => [trait, getValue(trait)]);
  return Object.fromEntries(entries) as Record<Trait, Value>;
}
