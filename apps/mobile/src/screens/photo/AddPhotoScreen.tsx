import { CameraPage } from "../../components/capture/CameraPage";
import type { ScreenProps } from "../../navigation/routes";
import { useAddPhoto } from "./useAddPhoto";

/** Gives an existing task a photo, or another one. */
export function AddPhotoScreen(screen: ScreenProps<"AddPhoto">) {
  const attach = useAddPhoto(screen);
  return <CameraPage onPhoto={attach} />;
}
