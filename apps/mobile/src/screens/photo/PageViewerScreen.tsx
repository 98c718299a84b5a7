import Ellipsis from "lucide-react-native/icons/ellipsis";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { IconButton } from "../../components/common/IconButton";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { PageMenuSheet } from "./PageMenuSheet";
import { PhotoPager } from "./PhotoPager";
import { usePageViewer } from "./usePageViewer";

export function PageViewerScreen(screen: ScreenProps<"PageViewer">) {
  const { t } = useTranslator();
  const viewer = usePageViewer(screen);
  const actions = viewer.canEdit && (
    <>
      {viewer.openMarkup && (
        <IconButton icon={PencilLine} label={t("markup.open")} onPress={viewer.openMarkup} />
      )}
      <IconButton
        icon={Ellipsis}
        label={t("page.edit")}
        onPress={() => openSheet(<PageMenuSheet viewer={viewer} />)}
      />
    </>
  );
  return (
    <PhotoPager
      paths={viewer.paths}
      index={viewer.index}
      onTurn={viewer.turnTo}
      actions={actions}
    />
  );
}
