import type { ScreenProps } from "../../navigation/routes";
import { PhotoPager } from "./PhotoPager";

export const PhotoViewerScreen = ({ route }: ScreenProps<"PhotoViewer">) => (
  <PhotoPager paths={[route.params.path]} index={0} onTurn={() => {}} />
);
