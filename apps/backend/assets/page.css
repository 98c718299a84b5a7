:root {
  --page: #f5f5f4;
  --card: #fff;
  --ink: #1c1917;
  --muted: #57534e;
  --faint: #78716c;
  --line: #e7e5e4;
  --amber: #f59e0b;
  --accent: #b45309;
  --done: #15803d;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1c1917;
    --card: #292524;
    --ink: #fafaf9;
    --muted: #d6d3d1;
    --faint: #a8a29e;
    --line: #44403c;
    --accent: #fbbf24;
    --done: #4ade80;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100vh;
  margin: 0 auto;
  padding: 40px 16px 24px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem / 1.4 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
}
h1 {
  padding: 0 4px;
  font-size: min(1.875rem, 40px);
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin: 20px 4px 8px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}
p,
a {
  color: var(--muted);
}
#more a {
  display: block;
  padding: 14px 4px;
}
.summary {
  margin: 6px 4px 12px;
  overflow-x: clip;
  font-size: 0.875rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#count::after {
  content: "·";
  margin: 0 8px;
}
/* Two lines where one might wrap, so that a change of status never pushes the rows down. */
@media (max-width: 23em) {
  #status {
    display: block;
  }
  #count::after {
    content: none;
  }
}
#status a {
  padding: 14px 0;
}
#status[data-state]::before {
  content: "";
  display: inline-block;
  width: 8px;
  height: 8px;
  margin: 0 6px 1px 0;
  border-radius: 50%;
  background: var(--amber);
}
#status[data-state="upToDate"]::before {
  background: var(--done);
}
progress:not([hidden]) {
  display: block;
  width: calc(100% - 8px);
  height: 6px;
  margin: 0 4px 14px;
  border: 0;
  border-radius: 3px;
  background: var(--line);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--amber);
}
progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--amber);
}
ul,
.card {
  padding: 0 14px;
  border-radius: 12px;
  background: var(--card);
  list-style: none;
}
.card {
  padding: 28px 20px;
  text-align: center;
}
ul:not(:empty) + .card {
  margin-top: 12px;
}
li {
  position: relative;
}
/* It lies in the row's padding, so that no row moves. A tick that is sent quickly never shows it. */
small:not(:empty) {
  position: absolute;
  bottom: 0.2rem;
  left: 38px;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.2;
  pointer-events: none;
  animation: hold-back 0.6s;
}
@keyframes hold-back {
  from,
  to {
    visibility: hidden;
  }
}
li + li {
  border-top: 1px solid var(--line);
}
button {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% + 16px);
  min-height: 56px;
  margin: 0 -8px;
  padding: 1.1rem 8px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}
button:focus-visible {
  border-radius: 8px;
  outline: 2px solid var(--ink);
  outline-offset: -2px;
}
button:active {
  opacity: 0.6;
}
button::before {
  content: "";
  flex: none;
  box-sizing: border-box;
  width: 26px;
  height: 26px;
  border: 2px solid var(--faint);
  border-radius: 50%;
}
button[aria-checked="true"]::before {
  border-color: var(--done);
  background: var(--done);
}
button[aria-checked="true"]::after {
  content: "";
  position: absolute;
  top: calc(50% - 8px);
  left: 17.5px;
  width: 5px;
  height: 11px;
  border: solid var(--card);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
button[aria-checked="true"] span {
  color: var(--muted);
  text-decoration: line-through;
}
#note:not(:empty) {
  position: fixed;
  inset: auto 16px 16px;
  max-width: 38rem;
  margin: auto;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--ink);
  color: var(--page);
  pointer-events: none;
}
.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 0 8px;
  text-align: center;
}
.message h1 {
  font-size: min(1.375rem, 36px);
}
.message > a[href] {
  margin-top: 12px;
  padding: 14px 24px;
  border-radius: 12px;
  background: var(--ink);
  color: var(--page);
  font-weight: 600;
  text-decoration: none;
}
footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: 40px;
  color: var(--muted);
  font-size: 0.875rem;
}
