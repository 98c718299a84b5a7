/** An element that `listPage.ts` always writes. */
export function element<Found extends HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Found {
  const found = parent.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}

/** Leaves the same text alone, or a screen reader would say it again. */
export function setText(target: HTMLElement, text: string): void {
  if (target.textContent !== text) target.textContent = text;
}
