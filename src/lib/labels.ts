import { isBlank, normalizeForMatching } from './text';

const MAX_SUGGESTION_COUNT = 6;

/** A tag or delivery method. Spellings that match each other, `Tea` and `tea `, are one label. */
export interface Label {
  key: string;
  /** The most-used spelling. */
  text: string;
  spellings: string[];
  count: number;
}

/** Returns the distinct non-blank labels, most used first; ties keep the order of `values`. */
export function rankLabels(values: string[]): Label[] {
  const spellingCounts = new Map<string, number>();
  for (const value of values) spellingCounts.set(value, (spellingCounts.get(value) ?? 0) + 1);

  const labels = new Map<string, Label>();
  for (const [spelling, count] of [...spellingCounts].sort((left, right) => right[1] - left[1])) {
    if (isBlank(spelling)) continue;
    const key = normalizeForMatching(spelling);
    const label = labels.get(key) ?? { key, text: spelling.trim(), spellings: [], count: 0 };
    label.spellings.push(spelling);
    label.count += count;
    labels.set(key, label);
  }
  return [...labels.values()].sort((left, right) => right.count - left.count);
}

/** Returns the first labels that contain `input`, except one that `input` already spells. */
export function suggestLabels(rankedLabels: Label[], input: string): string[] {
  const inputKey = normalizeForMatching(input);
  const suggestions: string[] = [];
  for (const label of rankedLabels) {
    if (label.key.includes(inputKey) && label.text !== input) suggestions.push(label.text);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}
