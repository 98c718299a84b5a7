// Runs in the recipient's browser, over the markup of feature/share/page/listPage.ts.
const $ = (selector) => document.querySelector(selector);
const { path } = $("main").dataset;
const texts = JSON.parse($("main").dataset.texts);
const boxes = new Map([...document.querySelectorAll("li button")].map((box) => [box.value, box]));

let items = [...boxes].map(([id, box]) => ({
  id,
  title: box.textContent,
  done: box.matches("#done *"),
}));
let etag = null;
let failures = 0;
let isSettled = true;
let settleTimer;
let noteTimer;
let interrupt = () => {};

// This visitor's ticks by id, each { itemId, done, isSent }. They are in storage, which other tabs
// and the next visit share, and in memory for a browser that refuses storage.
let ownTicks = {};
let hasStorage = true;
function withOwnTicks(change = () => {}) {
  try {
    if (hasStorage) ownTicks = JSON.parse(localStorage.getItem(path)) ?? {};
  } catch {
    hasStorage = false;
  }
  const before = JSON.stringify(ownTicks);
  change(ownTicks);
  const after = JSON.stringify(ownTicks);
  try {
    if (after !== before) localStorage.setItem(path, after);
  } catch {
    hasStorage = false;
  }
  return Object.entries(ownTicks).map(([tickId, tick]) => ({ ...tick, tickId }));
}

// crypto.randomUUID is missing on plain HTTP and on older phones.
const newId = () =>
  "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
  );

function write(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

function say(text) {
  write($("#note"), text);
  clearTimeout(noteTimer);
  if (text) noteTimer = setTimeout(say, 5000, "");
}

function boxFor(id) {
  if (!boxes.has(id)) {
    const box = $("#row").content.cloneNode(true).querySelector("button");
    box.value = id;
    boxes.set(id, box);
  }
  return boxes.get(id);
}

function fill(list, shown) {
  const rows = shown.map(({ id }) => boxFor(id).parentNode);
  if (rows.length === list.children.length && rows.every((row, at) => row === list.children[at]))
    return;
  list.replaceChildren(...rows);
}

function draw() {
  const unsent = withOwnTicks().filter((tick) => !tick.isSent);
  const wishes = new Map(unsent.map((tick) => [tick.itemId, tick.done]));
  const shown = items.map((item) => ({ ...item, done: wishes.get(item.id) ?? item.done }));
  const open = shown.filter((item) => !item.done);
  const done = shown.filter((item) => item.done);
  for (const item of shown) {
    const box = boxFor(item.id);
    box.disabled = false;
    box.setAttribute("aria-checked", item.done);
    write(box.firstChild, item.title);
  }

  const [connected, disconnected] = unsent.length
    ? ["sending", "waiting"]
    : ["upToDate", "offline"];
  $("#status").dataset.state = failures ? disconnected : connected;
  write($("#status"), texts[$("#status").dataset.state]);
  // Until the first answer, the page of a long list has only a part of it.
  if ($("#more")) return;
  write(
    $("#count"),
    texts.progress.replace("{done}", done.length).replace("{total}", shown.length),
  );
  Object.assign($("progress"), { max: shown.length || 1, value: done.length });
  $("progress").hidden = $("#count").hidden = !shown.length;

  // Rows stay put while a thumb is at work, so that a second tap doesn't hit the next item.
  if (!isSettled) return;
  const focused = document.activeElement;
  fill($("#done"), done);
  fill($("#open"), open);
  focused.focus({ preventScroll: true });
  $("h2").hidden = !done.length;
  $("#empty").hidden = shown.length > 0;
  $("#all-done").hidden = !done.length || open.length > 0;
}

function onTap(event) {
  const box = event.target.closest("button");
  if (!box) return;
  event.preventDefault();
  withOwnTicks((ticks) => {
    const own = Object.values(ticks).filter((tick) => tick.itemId === box.value && tick.done);
    if (box.matches("[aria-checked=false]")) ticks[newId()] = { itemId: box.value, done: true };
    else if (!own.length) say(texts.notYours);
    else for (const tick of own) Object.assign(tick, { done: false, isSent: false });
  });
  isSettled = false;
  clearTimeout(settleTimer);
  settleTimer = setTimeout(() => {
    isSettled = true;
    draw();
  }, 700);
  draw();
  interrupt();
}

/** Sends a tick, or waits for a change. Anything but this server's own answer counts as a failure. */
async function ask(tick) {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), tick ? 10_000 : 35_000);
  const headers = { Accept: "application/json" };
  let isInterrupted = false;
  interrupt = () => {
    isInterrupted = !tick;
    if (isInterrupted) request.abort();
  };
  try {
    const response = await (tick
      ? fetch(`${path}/ticks`, {
          method: "POST",
          headers: { ...headers, "Content-Type": "application/json" },
          body: JSON.stringify({ v: 1, itemId: tick.itemId, tickId: tick.tickId, done: tick.done }),
          keepalive: true,
          signal: request.signal,
        })
      : fetch(path, {
          headers: etag ? { ...headers, "If-None-Match": etag, Prefer: "wait=25" } : headers,
          signal: request.signal,
        }));
    if (response.status === 304) return { pause: 1000 };
    if (response.status === 429 || response.status >= 500)
      return { hasFailed: true, pause: response.headers.get("Retry-After") * 1000 };
    const answer = await response.json();
    if (!path.endsWith(`/${answer.shareId}`)) return { hasFailed: true };
    if (answer.error) return { error: answer.error };
    etag = response.headers.get("ETag");
    return { view: answer, pause: tick || etag ? 0 : 3000 };
  } catch {
    return { hasFailed: !isInterrupted };
  } finally {
    clearTimeout(timer);
  }
}

function receive(tick, { view, error }) {
  if (view) {
    items = view.items;
    $("#more")?.remove();
    document.title = view.name;
    write($("h1"), view.name);
  }
  const isDone = (itemId) => items.some((item) => item.id === itemId && item.done);
  withOwnTicks((ticks) => {
    // The tick may have been taken back while it was on its way.
    if (tick && ticks[tick.tickId]?.done === tick.done) ticks[tick.tickId].isSent = true;
    for (const [id, { itemId, done, isSent }] of Object.entries(ticks))
      if (isSent && !(done && isDone(itemId))) delete ticks[id];
  });
  if (error) say(error === "unknown_item" ? texts.removed : texts.refused);
  else if (tick && !tick.done && isDone(tick.itemId)) say(texts.notYours);
}

async function keepInStep() {
  for (;;) {
    const tick = withOwnTicks().find(({ isSent }) => !isSent);
    const answer = await ask(tick);
    if (answer.error === "revoked" || answer.error === "unknown_list") break;
    if (answer.view || answer.error) receive(tick, answer);
    failures = answer.hasFailed ? failures + 1 : 0;
    // After a failure, ask without waiting, so that the page knows at once when it is back.
    if (failures) etag = null;
    draw();
    const backoff = failures && Math.min(250 * 2 ** failures, 5000) * (1 + Math.random());
    await new Promise((resolve) => {
      interrupt = resolve;
      setTimeout(resolve, Math.max(backoff, answer.pause || 0));
    });
  }
  clearTimeout(settleTimer);
  clearTimeout(noteTimer);
  $("main").replaceWith($("#revoked").content);
  document.title = $("h1").textContent;
}

$("form").addEventListener("click", onTap);
for (const event of ["online", "offline", "visibilitychange"])
  addEventListener(event, () => interrupt());
draw();
keepInStep();
