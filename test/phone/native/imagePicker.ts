import { expoModule, phoneState } from "../host/define";
import { photoOf } from "./camera";
import { cacheFolder } from "./fileUris";

/** `picks` has the words on each photo that the person chooses. With none, they cancel. */
export const gallery = phoneState(() => ({ picks: [] as string[] }));

export default expoModule("ExponentImagePicker", (phone) => ({
  async launchImageLibraryAsync({ allowsMultipleSelection = false }) {
    const picks = gallery(phone).picks.slice(0, allowsMultipleSelection ? undefined : 1);
    if (picks.length === 0) return { canceled: true, assets: null };
    const folder = cacheFolder(phone, "ImagePicker");
    const uris = await Promise.all(picks.map((words) => photoOf(phone, words, folder)));
    const assets = uris.map((uri) => ({ uri, type: "image", width: 3024, height: 4032 }));
    return { canceled: false, assets };
  },
}));
