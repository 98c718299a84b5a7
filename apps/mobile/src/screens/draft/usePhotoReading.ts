import { useEffect, useState } from "react";

import type { Core } from "@packages/core/services/core";
import { readPhoto } from "@packages/core/services/media/readPhoto";
import { startStoringPhoto } from "@packages/core/services/media/storePhoto";
import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";
import type { StoredPhoto } from "@packages/domain/attachment/storedPhoto";

import { useCore } from "../../hooks/useCore";

export type Reading = {
  status: "noPhoto" | "reading" | "read" | "unreadable" | "notStored";
  photo?: StoredPhoto;
  lines?: RecognizedLine[];
  error?: unknown;
};

function startWork(core: Core, image: string | StoredPhoto, onProgress: (share: number) => void) {
  if (typeof image !== "string")
    return { photo: Promise.resolve(image), lines: readPhoto(core, image, onProgress) };
  const { file, photo } = startStoringPhoto(core, image);
  // `lines` settles only after the photo is stored, and rejects if storing failed.
  return {
    photo,
    lines: file.then((kept) => readPhoto(core, kept, onProgress)).finally(() => photo),
  };
}

/** Stores a new photo, and reads its text. With `work`, Save can wait for the storing alone. */
export function usePhotoReading(image: string | StoredPhoto | undefined) {
  const core = useCore();
  const [work, setWork] = useState<ReturnType<typeof startWork>>();
  const [reading, setReading] = useState<Reading>({
    status: image ? "reading" : "noPhoto",
    photo: typeof image === "string" ? undefined : image,
  });
  const [percent, setPercent] = useState(0);
  const isToStart = reading.status === "reading" && !work;

  useEffect(() => {
    if (!image || !isToStart) return;
    // In tenths, so that the screen isn't drawn again for each line.
    const started = startWork(core, image, (share) => setPercent(Math.floor(share * 10) * 10));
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
  }, [core, image, isToStart]);

  const retry = () => {
    setWork(undefined);
    setReading({ status: "reading" });
  };
  return { reading, percent, work, retry };
}
