import { readCoordinates, writeCoordinates } from "@packages/domain/place/coordinates";
import type { Position } from "@packages/domain/place/placeSchema";

import { HOME, OFFICE } from "../../test/fakeGeofences";
import { Action, Actions, Section, Toggle } from "../panel/controls";
import { devGeofences, useWhereabouts } from "./devGeofences";

const TRIPS: Record<string, Position> = {
  "Go home": HOME,
  "Go to the office": OFFICE,
  "Go far away": { lat: 48.137, lon: 11.575 },
};

function goToTyped(text: string): void {
  const position = readCoordinates(text, navigator.language);
  if (typeof position !== "string") void devGeofences.moveTo(position);
}

export function PlaceControls() {
  const { position, isLocationOn, watched } = useWhereabouts();
  const shown = writeCoordinates(position);
  return (
    <Section title="Position">
      <label>
        <span>The phone is at</span>
        <input
          key={shown}
          defaultValue={shown}
          onBlur={(event) => goToTyped(event.target.value)}
          onKeyDown={(event) => event.key === "Enter" && event.currentTarget.blur()}
        />
      </label>
      <Toggle label="Location is on" isOn={isLocationOn} onChange={devGeofences.switchLocation} />
      <Actions>
        {Object.entries(TRIPS).map(([label, target]) => (
          <Action key={label} label={label} run={() => devGeofences.moveTo(target)} />
        ))}
      </Actions>
      <p>Watching {watched.length} of 20 regions</p>
    </Section>
  );
}
