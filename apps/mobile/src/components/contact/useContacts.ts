import { useEffect, useEffectEvent, useState } from "react";

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { currentMoment } from "@packages/core/store/store";
import { textOfPage } from "@packages/domain/attachment/page";
import type { Contact } from "@packages/domain/contact/contact";
import { findContacts } from "@packages/domain/contact/findContacts";
import { linksInNotes } from "@packages/domain/contact/linksInNotes";
import { withPauses } from "@packages/domain/time/pausable";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";

/** Lets the screen be drawn first, and typing go on. */
const DELAY_MS = 150;

/** Runs `find` a moment after `text` has changed. */
function useFound(text: string, find: () => Promise<Contact[]>): Contact[] {
  const [found, setFound] = useState<Contact[]>([]);
  const findLatest = useEffectEvent(find);
  useEffect(() => {
    if (!text) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const contacts = await findLatest();
      if (isWanted) setFound(contacts);
    }, DELAY_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [text]);
  return text ? found : [];
}

/** The sender's contacts, and then those in the notes. They are not stored, and so follow corrections. */
export function useContacts({ pages, notes }: TaskDetail): Contact[] {
  const { clock } = useCore().ports;
  const locale = useTranslator().region.tag;
  const texts = pages.map(textOfPage);
  const all = [
    ...useFound(texts.map(({ text }) => text).join(""), () =>
      withPauses(findContacts(texts, { now: currentMoment(clock), locale })),
    ),
    ...useFound(notes, async () => linksInNotes(notes, locale)),
  ];
  return all.filter(
    ({ target }, index) => all.findIndex((each) => each.target === target) === index,
  );
}
