const DRAG_THRESHOLD_PX = 10;

/** A sheet's row follows the mouse, so releasing a drag would click it. A phone cancels the press. */
export function cancelClickAfterSheetDrag(): void {
  let startY = 0;
  addEventListener('pointerdown', ({ clientY }) => (startY = clientY), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isDrag = event.detail > 0 && Math.abs(event.clientY - startY) > DRAG_THRESHOLD_PX;
      if (isDrag && (event.target as Element).closest('[role=dialog]')) event.stopPropagation();
    },
    { capture: true },
  );
}
