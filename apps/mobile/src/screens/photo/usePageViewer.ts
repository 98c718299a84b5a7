import { useEffect, useState } from "react";

import { readPages } from "@packages/core/queries/page/pageQueries";

import { movePage, removePage } from "../../components/page/pageActions";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { type ScreenProps, openScreen } from "../../navigation/routes";

export type PageViewer = ReturnType<typeof usePageViewer>;

export function usePageViewer({ route, navigation }: ScreenProps<"PageViewer">) {
  const core = useCore();
  const { owner, readOnly } = route.params;
  const pages = useLiveQuery(readPages, owner);
  const [wanted, turnTo] = useState(route.params.index);
  const index = pages ? Math.min(wanted, pages.length - 1) : wanted;
  const id = pages?.[index]?.id ?? "";

  const isEmpty = pages?.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [navigation, isEmpty]);

  return {
    paths: pages?.map((page) => page.markedPath ?? page.filePath) ?? [],
    index,
    turnTo,
    canEdit: Boolean(id) && !readOnly,
    openMarkup: "taskId" in owner && (() => openScreen("Markup", { attachmentId: id })),
    replace: () => openScreen("AddPage", { owner, replacedId: id }),
    remove: () => removePage(core, owner, id),
    async moveTo(to: number) {
      if (await movePage(core, owner, index, to)) turnTo(to);
    },
  };
}
