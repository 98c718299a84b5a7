const SKIPPED = "data-html2canvas-ignore";
const OUT_OF_SIGHT = '.phone div:is([style*="display: none"], [style*="z-index: -1"])';

/** A browser takes a picture of a view by copying the whole page, so leave the hidden screens out. */
export function installQuickSnapshots(): void {
  const mark = () => {
    for (const element of document.querySelectorAll(`${OUT_OF_SIGHT}, .phone [${SKIPPED}]`))
      element.toggleAttribute(SKIPPED, element.matches(OUT_OF_SIGHT));
  };
  // Each picture starts with a tap.
  addEventListener("click", mark, { capture: true });
}
