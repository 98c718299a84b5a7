// Runs in the recipient's browser, over the markup of listPage.ts.
import type { LiveTexts } from "../pageTexts";
import { createConnection } from "./connection";
import { element, setText } from "./dom";
import { watchActivity, watchTaps } from "./gestures";
import { type Notice, createLiveList } from "./liveList";
import { progressText } from "./progressText";
import { createRows } from "./rows";

const NOTICE_MS = 5000;

const main = element("main");
const { path = "" } = main.dataset;
const texts: LiveTexts = JSON.parse(main.dataset.texts ?? "");
const note = element("#note");
let noteTimer: number | undefined;

const rows = createRows(texts.notSent);
const list = createLiveList(
  { name: document.title, items: rows.read() },
  { read: () => localStorage.getItem(path), write: (text) => localStorage.setItem(path, text) },
  showNotice,
);
const connection = createConnection(list, path, fetch);
const isHandAtWork = watchActivity(draw);

function showNotice(notice: Notice): void {
  setText(note, texts[notice]);
  clearTimeout(noteTimer);
  noteTimer = window.setTimeout(() => setText(note, ""), NOTICE_MS);
}

/**
 * A row that moves under a thumb gets the wrong item ticked. So the owner's changes wait for a
 * pause, and ticked rows go down to Done only while the page is out of sight.
 */
function draw(): void {
  if (!main.isConnected) return;
  const items = list.items();
  const status = connection.status();
  element("#status").dataset.state = status;
  setText(element("#status"), texts[status]);

  // Until the first answer, the page of a long list has only a part of it.
  const more = document.querySelector("#more");
  if (!more || list.hasAnswer()) {
    const progress = element<HTMLProgressElement>("progress");
    progress.max = items.length || 1;
    progress.value = items.filter((item) => item.done).length;
    setText(element("#count"), progressText(texts.progress, items));
    if (document.hidden || !isHandAtWork()) {
      more?.remove();
      document.title = list.name();
      setText(element("h1"), list.name());
      progress.hidden = element("#count").hidden = items.length === 0;
      rows.arrange(items, document.hidden);
    }
  }
  rows.mark(items);
}

function onChange(): void {
  draw();
  connection.wake();
}

watchTaps(element("form"), (itemId) => {
  list.toggle(itemId);
  onChange();
});
for (const type of ["online", "offline", "visibilitychange"]) addEventListener(type, onChange);
draw();
void connection.run(draw).then(() => {
  main.replaceWith(element<HTMLTemplateElement>("#revoked").content);
  document.title = element("h1").textContent ?? "";
});
