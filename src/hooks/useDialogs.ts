import { invariant } from 'es-toolkit/util/invariant';
import { useContext } from 'react';
import { DialogContext, type Dialogs } from '../context/DialogContext';

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  invariant(dialogs, 'useDialogs requires a DialogProvider ancestor');
  return dialogs;
}
