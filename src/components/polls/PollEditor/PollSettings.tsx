import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultClosingTime } from '../../../utils/pollDates';
import { Card } from '../../common/Card';
import { SwitchRow } from '../../common/SwitchRow';
import { InstantField } from '../../events/InstantField';
import type { PollFieldsProps } from './OptionFields';

export function PollSettings({ poll, onChange }: PollFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { closesAt } = poll;
  return (
    <>
      <Card isPadded={false}>
        <SwitchRow
          label={t('polls.editor.multipleChoice')}
          value={poll.isMultipleChoice}
          onValueChange={(isMultipleChoice) => onChange({ isMultipleChoice })}
        />
        <SwitchRow
          label={t('polls.anonymous')}
          description={t(`polls.editor.anonymousHints.${poll.isAnonymous ? 'on' : 'off'}`)}
          value={poll.isAnonymous}
          onValueChange={(isAnonymous) =>
            onChange({ isAnonymous, closesAt: closesAt ?? getDefaultClosingTime() })
          }
        />
        <SwitchRow
          label={t('polls.editor.hasClosingTime')}
          description={poll.isAnonymous ? t('polls.editor.closingTimeRequired') : undefined}
          disabled={poll.isAnonymous}
          value={closesAt !== null}
          onValueChange={(isSet) => onChange({ closesAt: isSet ? getDefaultClosingTime() : null })}
        />
      </Card>
      {closesAt !== null && (
        <InstantField
          labels={t('polls.editor.closingTime', { returnObjects: true })}
          value={closesAt}
          errorCode={undefined}
          onChange={(value) => onChange({ closesAt: value })}
        />
      )}
    </>
  );
}
