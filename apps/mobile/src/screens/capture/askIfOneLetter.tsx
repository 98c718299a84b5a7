import { i18n } from "@packages/i18n/translate";
import Files from "lucide-react-native/icons/files";
import Mails from "lucide-react-native/icons/mails";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { closeAnd, openSheet } from "../../state/sheets";

/** Undefined when the sheet is dismissed. */
export const askIfOneLetter = (total: number) =>
  new Promise<boolean | undefined>((resolve) => {
    const answer = (isOne: boolean) => closeAnd(() => resolve(isOne));
    openSheet(
      <Sheet title={i18n.t("capture.oneOrSeveral")}>
        <Rows>
          <Row
            icon={Files}
            label={i18n.t("capture.oneLetter")}
            detail={i18n.t("capture.oneLetterDetail", { total })}
            onPress={answer(true)}
          />
          <Row
            icon={Mails}
            label={i18n.t("capture.severalLetters")}
            detail={i18n.t("capture.severalLettersDetail", { total })}
            onPress={answer(false)}
          />
        </Rows>
      </Sheet>,
      () => resolve(undefined),
    );
  });
