import { useEffect, useReducer, useState } from "react";

import { Action, Actions, Choice, Section, Toggle } from "../panel/controls";
import { useClockState } from "../phone/devClock";
import { cutOff, devWidgets, useCutOff, useWidgetState } from "./devWidgets";
import { SurfacePreview } from "./SurfacePreview";

const REDRAW_MS = 5000;

function Dictation() {
  const [text, setText] = useState("Dentist on Friday at 3 pm");
  const [reply, setReply] = useState<string>();
  return (
    <>
      <Actions>
        <input
          aria-label="Dictated task"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <Action label="Tell Siri" run={() => setReply(devWidgets.dictate(text))} />
      </Actions>
      {reply && <p>Siri: {reply}</p>}
    </>
  );
}

export function WidgetControls() {
  const { system, phone, inbox } = useWidgetState();
  const { isCutOff } = useCutOff();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useClockState();
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  const isIos = system === "ios";
  const face = devWidgets.face();
  const watchFace = devWidgets.face("watch");
  return (
    <Section title="Widgets">
      <Choice
        label="Widgets of"
        value={system}
        options={["ios", "android"]}
        onChange={devWidgets.setSystem}
      />
      <Toggle label="As if the app were closed" isOn={isCutOff} onChange={cutOff} />
      {face && <SurfacePreview name="Home screen" kind="home" face={face} />}
      {face && isIos && <SurfacePreview name="Lock screen" kind="lock" face={face} />}
      {face && phone?.isLive && <SurfacePreview name="Live view" kind="live" face={face} />}
      {watchFace && isIos && <SurfacePreview name="Watch" kind="watch" face={watchFace} />}
      {isIos && <Dictation />}
      <p>{Object.keys(inbox).length} waiting in the action inbox</p>
    </Section>
  );
}
