/* For the panel's own elements. The app's views bring their reset with them. */
:where(h1, h2, h3, p, ul, ol, figure, fieldset, legend, button, input, select, textarea) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  color: inherit;
  font: inherit;
  list-style: none;
}
button {
  cursor: pointer;
}
.workbench {
  color-scheme: light dark;
  --bench-card: light-dark(#ffffff, #292524);
  --bench-line: light-dark(#d6d3d1, #57534e);
  --bench-muted: light-dark(#57534e, #d6d3d1);
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  background: light-dark(#e7e5e4, #0c0a09);
  color: light-dark(#1c1917, #fafaf9);
  font:
    14px / 1.4 Outfit_400Regular,
    system-ui,
    sans-serif;
}
.phone,
.phone > main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  overflow: clip;
  hyphens: auto;
  hyphenate-limit-chars: 12;
}
/*
 * On a phone a covered screen keeps its layout and isn't drawn. The web navigator collapses it,
 * and a virtualised list whose rows then measure nothing would mount them all.
 */
.phone div[style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: only this outranks an inline style */
  display: flex !important;
  content-visibility: hidden;
}
/* A tab is preloaded out of sight, where `content-visibility` would make each measuring slow. */
.phone div[style*="z-index: -1"] {
  visibility: hidden;
}
/* A reload also waits a moment for the lock, so the message comes late. */
.other-tab {
  margin: auto;
  padding: 24px;
  font-size: 18px;
  animation: wait 1s step-end;
}
@keyframes wait {
  from {
    visibility: hidden;
  }
}

.panel-handle {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 11;
  padding: 0 10px 1px;
  translate: -50%;
  border-radius: 0 0 8px 8px;
  background: #57534e;
  color: #ffffff;
  font-size: 11px;
}
.panel {
  box-sizing: border-box;
  position: fixed;
  inset: 0;
  z-index: 10;
  overflow-y: auto;
  padding: 24px 16px;
  background: inherit;
}
.panel h1 {
  font:
    22px Outfit_600SemiBold,
    sans-serif;
}
.panel h2 {
  font:
    16px Outfit_600SemiBold,
    sans-serif;
}
.panel p {
  color: var(--bench-muted);
}
.panel-sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  column-gap: 12px;
  margin-top: 12px;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 12px;
  background: var(--bench-card);
}
.panel fieldset {
  padding-top: 8px;
  border-top: 1px solid var(--bench-line);
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel label span {
  flex: none;
}
.panel ::placeholder,
.panel :is(input, textarea):placeholder-shown {
  color: light-dark(#78716c, #a8a29e);
}
.panel label span::first-letter {
  text-transform: uppercase;
}
.panel :where(button, select, input, textarea) {
  min-width: 0;
  padding: 5px 10px;
  border: 1px solid var(--bench-line);
  border-radius: 8px;
  background: var(--bench-card);
  accent-color: #f59e0b;
}
.panel button:hover {
  border-color: #f59e0b;
}
.panel button:disabled {
  opacity: 0.5;
}
.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel .sample {
  width: 66px;
  padding: 0;
  overflow: hidden;
}
.panel .sample img {
  display: block;
  width: 100%;
}
.panel .sample[aria-pressed="true"] {
  outline: 3px solid #f59e0b;
}

@media (min-width: 900px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding-left: 24px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px var(--bench-line),
      0 12px 40px rgb(28 25 23 / 0.18);
  }
  .panel {
    position: static;
    flex: 0 1 720px;
    height: 100%;
  }
}
