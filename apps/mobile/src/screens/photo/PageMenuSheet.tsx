import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Camera from "lucide-react-native/icons/camera";
import ImageMinus from "lucide-react-native/icons/image-minus";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd } from "../../state/sheets";
import type { PageViewer } from "./usePageViewer";

export function PageMenuSheet({ viewer }: { viewer: PageViewer }) {
  const { t } = useTranslator();
  const { index, paths, moveTo } = viewer;
  return (
    <Sheet title={t("page.numbered", { number: index + 1 })}>
      <Rows>
        {index > 0 && (
          <Row
            icon={ArrowLeft}
            label={t("page.moveEarlier")}
            onPress={closeAnd(() => moveTo(index - 1))}
          />
        )}
        {index < paths.length - 1 && (
          <Row
            icon={ArrowRight}
            label={t("page.moveLater")}
            onPress={closeAnd(() => moveTo(index + 1))}
          />
        )}
        <Row icon={Camera} label={t("page.replace")} onPress={viewer.replace} />
        <Row
          icon={ImageMinus}
          label={t("page.remove")}
          isDestructive
          onPress={closeAnd(viewer.remove)}
        />
      </Rows>
    </Sheet>
  );
}
