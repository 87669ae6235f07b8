import { rankLabels, type Label } from './labels';
import type { SavedText } from './records';

export function rankTags(texts: SavedText[]): Label[] {
  return rankLabels(texts.map((savedText) => savedText.tag));
}

/** Returns the texts that have one of `tags`, grouped in that order and otherwise unmoved. */
export function groupTextsByTag(texts: SavedText[], tags: Label[]): SavedText[] {
  const groupsBySpelling = new Map<string, SavedText[]>();
  const groups = tags.map((tag) => {
    const group: SavedText[] = [];
    for (const spelling of tag.spellings) groupsBySpelling.set(spelling, group);
    return group;
  });
  for (const savedText of texts) groupsBySpelling.get(savedText.tag)?.push(savedText);
  return groups.flat();
}
