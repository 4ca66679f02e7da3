import type { ComponentProps, ReactElement } from 'react';
import { GroupsStep } from './groups/GroupsStep';
import { useGroupOptions } from './groups/useGroupOptions';
import { ImportReview } from './ImportReview';

/** The review of an import, after the choices for its groups if the file names any. */
export function ReviewSteps(props: ComponentProps<typeof ImportReview>): ReactElement {
  const { groups } = props.preview;
  const { result, submit, clearResult, ...formState } = useGroupOptions(props);
  if (groups.length === 0) return <ImportReview {...props} />;
  if (result) return <ImportReview {...result} onBack={clearResult} />;
  return <GroupsStep {...formState} groups={groups} onContinue={submit} onBack={props.onBack} />;
}
