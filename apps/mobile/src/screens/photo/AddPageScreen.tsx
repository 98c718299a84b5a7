import { CameraPage } from "../../components/capture/CameraPage";
import type { ScreenProps } from "../../navigation/routes";
import { useAddPage } from "./useAddPage";

/** The camera that gives a task or a draft more pages, or replaces one. */
export const AddPageScreen = (screen: ScreenProps<"AddPage">) => (
  <CameraPage {...useAddPage(screen)} />
);
