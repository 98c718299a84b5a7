import { expoModule } from "../host/define";

export default expoModule("ExpoFontLoader", () => {
  const loaded: string[] = [];
  return {
    getLoadedFonts: () => loaded,
    loadAsync: async (family: string, _uri: string) => void loaded.push(family),
  };
});
