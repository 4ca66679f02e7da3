import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';

interface CodeRequestErrorProps {
  error: { code?: string } | undefined;
  onRetry: () => unknown;
}

/** Someone else may have exhausted the rate limit, in which case the member's mailbox holds a valid link. */
export function CodeRequestError({ error, onRetry }: CodeRequestErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InlineError error={error} onRetry={onRetry} />
      {error?.code === 'rate_limited' && (
        <Notice icon="mail-outline" message={t('auth.link.stillValid')} />
      )}
    </>
  );
}
