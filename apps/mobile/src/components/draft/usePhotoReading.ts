import { useEffect, useState } from "react";

import type { Core } from "@packages/core/core";
import { readPhoto } from "@packages/core/media/readPhoto";
import { type StoredPhoto, storePhoto } from "@packages/core/media/storePhoto";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";

import { useCore } from "../../hooks/useCore";

export type Reading = {
  status: "noPhoto" | "reading" | "read" | "unreadable" | "notStored";
  photo?: StoredPhoto;
  lines?: RecognizedLine[];
  error?: unknown;
};

function startWork(core: Core, uri: string) {
  const photo = storePhoto(core, uri);
  return { photo, lines: photo.then((stored) => readPhoto(core, stored)) };
}

/** Stores a photo and reads it. `work` lets a quick Save wait for the first without the second. */
export function usePhotoReading(imageUri: string | undefined) {
  const core = useCore();
  const [work, setWork] = useState<ReturnType<typeof startWork>>();
  const [reading, setReading] = useState<Reading>({ status: imageUri ? "reading" : "noPhoto" });
  const isToStart = reading.status === "reading" && !work;

  useEffect(() => {
    if (!imageUri || !isToStart) return;
    const started = startWork(core, imageUri);
    setWork(started);
    started.photo.then(
      (photo) => setReading({ status: "reading", photo }),
      () => {},
    );
    started.lines.then(
      (lines) => setReading(({ photo }) => ({ status: "read", photo, lines })),
      (error) =>
        setReading(({ photo }) => ({ status: photo ? "unreadable" : "notStored", photo, error })),
    );
  }, [core, imageUri, isToStart]);

  const retry = () => {
    setWork(undefined);
    setReading({ status: "reading" });
  };
  return { reading, work, retry };
}
