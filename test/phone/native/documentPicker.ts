import { expoModule } from "../host/define";
import { cacheFolder, lent, writeInto } from "./fileUris";

/** The person picks what `phone.sharing.choose` was given. */
export default expoModule("ExpoDocumentPicker", (phone) => ({
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    const file = await phone.sharing.pickDocument();
    if (file === "cancelled") return { canceled: true, assets: null };
    const folder = copyToCacheDirectory
      ? cacheFolder(phone, "DocumentPicker")
      : phone.folders.outside;
    const copy = writeInto(folder, "picked", await file.read(0, file.size).finally(file.close));
    const uri = phone.platform === "android" && !copyToCacheDirectory ? lent(copy) : copy;
    return { canceled: false, assets: [{ uri, name: "Picked", size: file.size }] };
  },
}));
