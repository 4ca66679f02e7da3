import { i18n } from '../../i18n';

const MAX_LISTED_NAME_COUNT = 20;

/** "Ada, Ben and Kofi". A long list ends in "and 12 others". */
export function formatNameList(names: string[]): string {
  const remainderCount = names.length - MAX_LISTED_NAME_COUNT;
  const items = names.slice(0, MAX_LISTED_NAME_COUNT);
  if (remainderCount > 0)
    items.push(i18n.t('groups.nameList.remainder', { count: remainderCount }));
  const last = items.pop() ?? '';
  return items.length === 0
    ? last
    : i18n.t('groups.nameList.pair', { first: items.join(', '), last });
}
