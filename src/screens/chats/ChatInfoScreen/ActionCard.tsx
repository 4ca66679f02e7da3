import { noop } from 'es-toolkit/function/noop';
import type { ReactElement } from 'react';
import { Card } from '../../../components/common/Card';
import { ActionList } from '../../../components/common/dialogs/ActionList';
import type { SheetAction } from '../../../context/DialogContext';
import { showErrorToast } from '../../../utils/toast';

function runAction({ onPress }: SheetAction): void {
  Promise.resolve(onPress()).catch(showErrorToast);
}

/** The rows of an action sheet, as a card of the screen. */
export function ActionCard({ actions }: { actions: readonly SheetAction[] }): ReactElement {
  return (
    <Card isPadded={false}>
      <ActionList actions={actions} onSelect={runAction} onClose={noop} />
    </Card>
  );
}
