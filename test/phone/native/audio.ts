import assert from "node:assert/strict";

import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";
import { SharedObject } from "../host/expoClasses";
import { permissionFunctions } from "./permissionAnswers";

/** It hears `phone.recorder.hum`, at the hardware's rate whatever was asked for. */
export default expoModule("ExpoAudio", (phone, app) => {
  class AudioStream extends SharedObject {
    #close = () => {};

    constructor({ encoding }: { encoding: string }) {
      super();
      assert.equal(encoding, "float32");
      app.onStop(() => this.#close());
    }
    async start() {
      const microphone = await phone.recorder.open(({ samples, sampleRate }) =>
        app.emit(this, "audioStreamBuffer", { data: samples.buffer, sampleRate, channels: 1 }),
      );
      if (microphone === "unavailable") throw new NativeError("ERR_AUDIO_STREAM");
      this.#close = microphone.close;
    }
    stop() {
      this.#close();
    }
  }

  return {
    AudioStream,
    // The library's JavaScript adds to these as it loads. The app uses neither.
    AudioPlayer: { prototype: {} },
    AudioRecorder: { prototype: {} },
    ...permissionFunctions(phone, "microphone", "RecordingPermissionsAsync"),
  };
});
