import type { ComponentProps, ReactElement } from 'react';
import type { Subscription } from '../../hooks/useSubscription';
import { InlineError } from '../common/InlineError';
import { SwitchRow } from '../common/SwitchRow';

interface SettingSwitchRowProps extends Omit<
  ComponentProps<typeof SwitchRow>,
  'disabled' | 'requiresConnection'
> {
  /** The source of `value`. */
  subscription: Subscription<unknown>;
  isSaving: boolean;
}

/** The switch of an organization setting, or the error of its subscription. */
export function SettingSwitchRow({
  subscription: { isLoading, error, retry },
  isSaving,
  ...rowProps
}: SettingSwitchRowProps): ReactElement {
  if (error && error.code !== 'offline') return <InlineError error={error} onRetry={retry} />;
  return <SwitchRow {...rowProps} disabled={isLoading || isSaving} requiresConnection />;
}
