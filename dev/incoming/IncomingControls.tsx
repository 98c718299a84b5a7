import { type ChangeEvent, useState } from "react";

import type { SharedItem } from "@packages/platform/incoming";

import { Action, Actions, Section, Toggle } from "../panel/controls";
import { openLink, send, useIncomingState } from "./devIncoming";

const WEB_PAGE = ["Renew your parking permit", "https://example.org/permits/renew"];

const shareTexts = (texts: string[]) =>
  send({ kind: "share", items: texts.map((text) => ({ kind: "text", text })) });

const itemOf = (file: File) =>
  new Promise<SharedItem>((resolve) => {
    // A text file stands in for the caption that an app sends with its pictures.
    if (file.type === "text/plain")
      return resolve(file.text().then((text) => ({ kind: "text", text })));
    const { name, type: mimeType, size } = file;
    const reader = new FileReader();
    reader.onload = () => {
      const uri = String(reader.result);
      if (mimeType.startsWith("image/")) resolve({ kind: "image", uri });
      else resolve({ kind: "file", file: { uri, name, mimeType, size } });
    };
    reader.readAsDataURL(file);
  });

async function shareFiles({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
  const items = await Promise.all(Array.from(target.files ?? [], itemOf));
  target.value = "";
  await send({ kind: "share", items });
}

export function IncomingControls() {
  const { isColdStart } = useIncomingState();
  const [text, setText] = useState("Parents’ evening next Thursday at 6pm");
  const [link, setLink] = useState("shuttertick://capture");
  return (
    <Section title="Share menu and deep links">
      <Toggle
        label="Arrive in a cold start"
        isOn={isColdStart}
        onChange={(isOn) => useIncomingState.setState({ isColdStart: isOn })}
      />
      <textarea
        aria-label="Text to share"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <Actions>
        <Action label="Share the text" run={() => shareTexts([text])} />
        <Action label="Share a web page" run={() => shareTexts(WEB_PAGE)} />
      </Actions>
      <label>
        <span>Share files</span>
        <input type="file" multiple onChange={shareFiles} />
      </label>
      <Actions>
        <input
          aria-label="Deep link address"
          value={link}
          onChange={(event) => setLink(event.target.value)}
        />
        <Action label="Open the deep link" run={() => openLink(link)} />
      </Actions>
    </Section>
  );
}
