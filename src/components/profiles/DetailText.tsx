import { DEFAULT_FIELD_IDS, type ProfileField } from '@clubroom/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '../search/HighlightedText';

const SEPARATOR = ' · ';
/** A value of these fields is understood without the field's label. */
const UNLABELLED_FIELD_IDS: string[] = [
  DEFAULT_FIELD_IDS.jobTitle,
  DEFAULT_FIELD_IDS.company,
  DEFAULT_FIELD_IDS.city,
];

/** A member's values of one field. */
export interface MemberDetail {
  field: ProfileField;
  text: string;
  /** The words of the query that `text` matches. */
  query: string;
}

/** "Hydrologist · London" or "Interests: rowing, chess". It must be nested in a `Text`. */
export function DetailText({ details }: { details: MemberDetail[] }): ReactNode {
  const { t } = useTranslation();
  return details.map(({ field, text, query }, index) => (
    <Fragment key={index}>
      {index > 0 && SEPARATOR}
      {!UNLABELLED_FIELD_IDS.includes(field.id) &&
        t('directory.fieldPrefix', { label: field.label })}
      <HighlightedText text={text} query={query} isFuzzy />
    </Fragment>
  ));
}
