import { createSearchIndex, getValueKey } from '@clubroom/domain';

const MAX_SUGGESTION_COUNT = 8;

/** Returns `labelsInUse` that match `text`, in their order among equals, without the chosen ones. */
export function listSuggestions(labelsInUse: string[], text: string, tags: string[]): string[] {
  const chosenKeys = tags.map(getValueKey);
  const matches =
    text.trim() === ''
      ? labelsInUse
      : createSearchIndex(labelsInUse, (label) => label).search(text);
  return matches
    .slice(0, MAX_SUGGESTION_COUNT + tags.length)
    .filter((label) => !chosenKeys.includes(getValueKey(label)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Turns "london" into the "London" that is in use. Mixed case stays, so a spelling can be corrected. */
export function getCanonicalSpelling(labelsInUse: string[], text: string): string {
  if (text !== text.toLowerCase() && text !== text.toUpperCase()) return text;
  const key = getValueKey(text);
  const label = labelsInUse.find((other) => getValueKey(other) === key) ?? text;
  return label === label.toLowerCase() ? text : label;
}
