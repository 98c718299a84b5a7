import { CameraView } from "expo-camera";

import { rememberedState } from "../panel/rememberedState";
import { type SamplePhoto, samplePhotoUrl } from "../samples/samplePhotos";

const FRAME_MS = 200;

/** The sample that lies in front of the camera. With none, the camera is the computer's own. */
export const useCameraState = rememberedState("camera", { sample: null as SamplePhoto | null });

async function filmSamples(first: SamplePhoto): Promise<MediaStream> {
  const canvas = document.createElement("canvas");
  const image = new Image();
  image.src = samplePhotoUrl(first);
  await image.decode();
  Object.assign(canvas, { width: image.width, height: image.height });

  const stream = canvas.captureStream();
  let shown = first;
  const draw = () => {
    const sample = useCameraState.getState().sample ?? shown;
    if (sample !== shown) image.src = samplePhotoUrl(sample);
    shown = sample;
    canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
    if (stream.active) setTimeout(draw, FRAME_MS);
  };
  draw();
  return stream;
}

/** In a browser expo-camera says "ready" before its video plays. A picture then fails, or is black. */
function shootOncePlaying(): void {
  const { takePictureAsync } = CameraView.prototype;
  let playing: Promise<unknown>;
  Object.assign(CameraView.prototype, {
    componentDidMount() {
      const video = document.querySelector("video");
      playing = new Promise((done) => video?.addEventListener("playing", done));
    },
    async takePictureAsync(...options: Parameters<typeof takePictureAsync>) {
      await playing;
      return takePictureAsync.apply(this, options);
    },
  });
}

/** Makes the browser's camera act like a phone's back camera: sharp enough to read, and not mirrored. */
export function installDevCamera(): void {
  shootOncePlaying();
  const { mediaDevices } = navigator;
  const openDevice = mediaDevices.getUserMedia.bind(mediaDevices);

  mediaDevices.getUserMedia = async (constraints) => {
    if (!constraints?.video) return openDevice(constraints);
    const { sample } = useCameraState.getState();
    const stream = await (sample
      ? filmSamples(sample)
      : openDevice({ video: { width: 2048, height: 2048 } }));
    for (const track of stream.getVideoTracks()) {
      const settings = track.getSettings();
      track.getSettings = () => ({ ...settings, facingMode: "environment" });
    }
    return stream;
  };
}
