const en = {
  done: "Done",
  refresh: "Refresh",
  more: "More of this list",
  backToList: "Back to the list",
  footer: "Shared with Shuttertick",
  allDone: "All done. Thank you!",
  empty: {
    title: "Nothing on this list yet",
    body: "Whatever its owner adds will show up here.",
  },
  revoked: {
    title: "This link is unavailable",
    body: "The list is no longer shared. Ask the person who sent it for a new link.",
  },
  unknown: {
    title: "This link is unavailable",
    body: "No list was found here. Check that the link is complete. If it is brand new, its owner’s phone may still need to get online.",
  },
  notTicked: {
    title: "That tick wasn’t saved",
    body: "The list may have changed since you opened it.",
  },
  busy: {
    title: "The list can’t be reached right now",
    body: "Please try again in a moment.",
  },
  /** What the page's script says. */
  live: {
    progress: "{done} of {total} done",
    upToDate: "Up to date",
    sending: "Sending…",
    offline: "No connection",
    waiting: "Offline, ticks kept",
    notSent: "Not sent yet",
    notYours: "Someone else ticked this. Only they or the list’s owner can reopen it.",
    removed: "That item is no longer on the list.",
    refused: "That tick couldn’t be saved. Please tell the list’s owner.",
  },
};

const de: typeof en = {
  done: "Erledigt",
  refresh: "Neu laden",
  more: "Mehr von dieser Liste",
  backToList: "Zurück zur Liste",
  footer: "Geteilt mit Shuttertick",
  allDone: "Alles erledigt. Danke!",
  empty: {
    title: "Noch nichts auf dieser Liste",
    body: "Sobald etwas dazukommt, siehst du es hier.",
  },
  revoked: {
    title: "Dieser Link ist nicht verfügbar",
    body: "Die Liste wird nicht mehr geteilt. Bitte die Person, von der du ihn hast, um einen neuen Link.",
  },
  unknown: {
    title: "Dieser Link ist nicht verfügbar",
    body: "Hier wurde keine Liste gefunden. Prüfe, ob der Link vollständig ist. Ist er ganz neu, muss das Handy, von dem er stammt, vielleicht erst online gehen.",
  },
  notTicked: {
    title: "Der Haken wurde nicht gespeichert",
    body: "Vielleicht hat sich die Liste geändert, seit du sie geöffnet hast.",
  },
  busy: {
    title: "Die Liste ist gerade nicht erreichbar",
    body: "Bitte versuch es gleich noch einmal.",
  },
  live: {
    progress: "{done} von {total} erledigt",
    upToDate: "Aktuell",
    sending: "Wird gesendet …",
    offline: "Keine Verbindung",
    waiting: "Offline, Haken gemerkt",
    notSent: "Noch nicht gesendet",
    notYours: "Das hat jemand anderes abgehakt. Du kannst nur deine eigenen Haken zurücknehmen.",
    removed: "Dieser Eintrag steht nicht mehr auf der Liste.",
    refused:
      "Der Haken ließ sich nicht speichern. Sag bitte der Person Bescheid, der die Liste gehört.",
  },
};

export const PAGE_TEXTS = { en, de };
export type Language = keyof typeof PAGE_TEXTS;
export type LiveTexts = typeof en.live;
