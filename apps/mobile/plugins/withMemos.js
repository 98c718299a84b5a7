const { withPlugins } = require("expo/config-plugins");

const microphonePermission =
  "Shuttertick records voice memos for your tasks. They stay on this phone.";
const speechRecognitionPermission =
  "Shuttertick writes out your voice memos on this phone. Nothing is sent.";

module.exports = (config) =>
  withPlugins(config, [
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    [
      "expo-speech-recognition",
      {
        microphonePermission,
        speechRecognitionPermission,
        // Android's on-device recogniser.
        androidSpeechServicePackages: ["com.google.android.as"],
      },
    ],
  ]);
