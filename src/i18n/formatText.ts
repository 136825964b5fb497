/** A number and its unit, kept apart so that they can be set in different sizes. */
export interface ValuePart {
  value: string;
  unit: string;
}

type OptionalText = string | null | undefined | false;

export function joinParts(parts: ValuePart[]): string {
  return parts
    .flatMap(({ value, unit }) => [value, unit])
    .filter(Boolean)
    .join(' ');
}

export function joinDetails(details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins the phrases of a screen reader label. */
export function joinPhrases(phrases: OptionalText[]): string {
  return phrases.filter(Boolean).join(', ');
}
