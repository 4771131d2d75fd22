/**
 * The slider's browser build caches its position until the window is resized. The grid lays out a
 * new tile off screen, and a slider that was measured there would report only its minimum.
 */
export function remeasureSlidersOnPress(): void {
  document.addEventListener(
    'pointerdown',
    ({ target }) => {
      if (target instanceof Element && target.closest('[role=slider]')) {
        dispatchEvent(new Event('resize'));
      }
    },
    { capture: true },
  );
}
