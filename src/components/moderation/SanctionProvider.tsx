import type { SanctionTarget } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { SanctionContext } from '../../context/SanctionContext';
import { useServices } from '../../hooks/useServices';
import { SanctionNoticeSheet } from './SanctionNoticeSheet';
import { SanctionSheet } from './SanctionSheet';

interface SheetState {
  target: SanctionTarget;
  idempotencyKey: string;
  status: 'open' | 'closed' | 'applied';
}

/**
 * Hosts the sanction sheet above the lists, whose rows a removal unmounts, and shows the member's
 * own sanctions. A closed sheet keeps its form until it opens for another target.
 */
export function SanctionProvider({ children }: PropsWithChildren): ReactElement {
  const { generateId } = useServices();
  const [sheet, setSheet] = useState<SheetState | null>(null);

  const openSheet = useCallback(
    (target: SanctionTarget) => {
      const idempotencyKey = generateId();
      setSheet((current) =>
        current?.status === 'closed' && isEqual(current.target, target)
          ? { ...current, status: 'open' }
          : { target, idempotencyKey, status: 'open' },
      );
    },
    [generateId],
  );

  // A response can arrive after the sheet was closed and opened for another target.
  function setStatus(status: SheetState['status']): void {
    setSheet((current) =>
      current && current.idempotencyKey === sheet?.idempotencyKey
        ? { ...current, status }
        : current,
    );
  }

  return (
    <SanctionContext value={openSheet}>
      {children}
      {sheet && (
        <SanctionSheet
          key={sheet.idempotencyKey}
          target={sheet.target}
          idempotencyKey={sheet.idempotencyKey}
          isVisible={sheet.status === 'open'}
          onClose={() => setStatus('closed')}
          onApplied={() => setStatus('applied')}
        />
      )}
      <SanctionNoticeSheet />
    </SanctionContext>
  );
}
