const DOUBLE_TAP_MS = 500;
const IDLE_AFTER_MS = 3000;

/** Calls `onTap` with the item's id, once for a double click or a double tap. */
export function watchTaps(form: HTMLElement, onTap: (itemId: string) => void): void {
  let isMouse = false;
  let last = { itemId: "", at: 0 };
  // Safari reports a finger's click as a mouse's, so the pointer is noted as it goes down.
  form.addEventListener("pointerdown", ({ pointerType }) => {
    isMouse = pointerType === "mouse";
  });
  form.addEventListener("click", (event) => {
    const itemId = event.target instanceof Element && event.target.closest("button")?.value;
    if (!itemId) return;
    event.preventDefault();
    // The system counts a mouse's clicks, at the speed that its user has set.
    const isSecond = isMouse ? event.detail > 1 : event.timeStamp - last.at < DOUBLE_TAP_MS;
    const isDouble = isSecond && itemId === last.itemId;
    last = { itemId, at: event.timeStamp };
    if (!isDouble) onTap(itemId);
  });
}

/** The function tells whether a hand is at work on the page. `onIdle` is called when that ends. */
export function watchActivity(onIdle: () => void): () => boolean {
  let timer: number | undefined;
  function onActivity(): void {
    clearTimeout(timer);
    timer = window.setTimeout(() => {
      timer = undefined;
      onIdle();
    }, IDLE_AFTER_MS);
  }
  for (const type of ["pointerdown", "click", "keydown", "wheel", "touchmove"])
    addEventListener(type, onActivity, { capture: true, passive: true });
  return () => timer !== undefined;
}
