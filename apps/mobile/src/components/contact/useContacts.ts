import { useEffect, useEffectEvent, useState } from "react";

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { currentMoment } from "@packages/core/store/store";
import { textOfPage } from "@packages/domain/attachment/page";
import type { Contact } from "@packages/domain/contact/contact";
import { findContacts } from "@packages/domain/contact/findContacts";
import { linksInNotes } from "@packages/domain/contact/linksInNotes";
import { distinctBy } from "@packages/domain/lib/distinctBy";
import { withPauses } from "@packages/domain/time/pausable";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";

const DRAWING_MS = 50;
const TYPING_PAUSE_MS = 150;

/** Runs `find` `delayMs` after `text` has changed. */
function useFound(text: string, delayMs: number, find: () => Promise<Contact[]>): Contact[] {
  const [found, setFound] = useState<Contact[]>([]);
  const findLatest = useEffectEvent(find);
  useEffect(() => {
    if (!text) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const contacts = await findLatest();
      if (isWanted) setFound(contacts);
    }, delayMs);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [text, delayMs]);
  return text ? found : [];
}

/** The sender's contacts, and then those in the notes. They are not stored, and so follow corrections. */
export function useContacts({ pages, notes }: TaskDetail): Contact[] {
  const { clock } = useCore().ports;
  const locale = useTranslator().region.tag;
  const texts = pages.map(textOfPage);
  const all = [
    ...useFound(texts.map(({ text }) => text).join(""), DRAWING_MS, () =>
      withPauses(findContacts(texts, { now: currentMoment(clock), locale })),
    ),
    ...useFound(notes, TYPING_PAUSE_MS, async () => linksInNotes(notes, locale)),
  ];
  return distinctBy(all, ({ target }) => target);
}
