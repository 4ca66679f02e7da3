import {
  attributeQuery,
  DEFAULT_FIELD_IDS,
  type IndexedMember,
  type ProfileField,
} from '@clubroom/domain';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { MemberDetail } from '../../../components/profiles/DetailText';
import { removeStopWords } from './directoryFilter';

const DETAIL_COUNT = 2;

function getFieldPriority({ field }: MemberDetail): number {
  if (field.type === 'tags') return 2;
  return field.id === DEFAULT_FIELD_IDS.company ? 1 : 0;
}

/** Chooses what to show below a name. Matches come first, because the line may be truncated. */
export function describeMember(
  { entry, values }: IndexedMember,
  fields: ProfileField[],
  query: string,
): { nameQuery: string; details: MemberDetail[] } {
  const { nameQuery, keywordQueries } = attributeQuery(
    removeStopWords(query),
    entry.displayName,
    values.map(({ label }) => label),
  );
  const rankedValues = partition(
    values.map((value, index) => ({ ...value, query: keywordQueries[index] })),
    (value) => value.query !== '',
  ).flat();
  const details = fields.flatMap((field) => {
    const fieldValues = rankedValues.filter(({ fieldId }) => fieldId === field.id);
    if (fieldValues.length === 0) return [];
    const text = fieldValues.map(({ label }) => label).join(', ');
    const words = fieldValues.map((value) => value.query);
    return { field, text, query: words.join(' ').trim() };
  });
  const [matchedDetails, otherDetails] = partition(details, (detail) => detail.query !== '');
  // A list of tags fills the line.
  if (matchedDetails.some(({ field }) => field.type === 'tags'))
    return { nameQuery, details: matchedDetails };
  return {
    nameQuery,
    details: [...matchedDetails, ...sortBy(otherDetails, [getFieldPriority])].slice(
      0,
      Math.max(DETAIL_COUNT, matchedDetails.length),
    ),
  };
}
