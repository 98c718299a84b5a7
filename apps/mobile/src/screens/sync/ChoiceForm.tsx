import type { ReactNode } from "react";

import type { Collection } from "@packages/platform/systemCalendar";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { Banner } from "../../components/common/Banner";
import { ChoiceRow } from "../../components/common/ChoiceRow";
import { Rows } from "../../components/common/Row";
import { SectionLabel } from "../../components/common/SectionLabel";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useTranslator } from "../../hooks/useTranslator";
import { type ChoiceProps, useChoiceForm } from "./useChoiceForm";

const Group = ({ label, children }: { label: string; children: ReactNode }) => (
  <View role="group" aria-label={label}>
    <View className="-mx-1">
      <SectionLabel label={label} />
    </View>
    <Rows>{children}</Rows>
  </View>
);

const Swatch = ({ colorHex }: { colorHex?: string }) => (
  <View
    className={`h-4 w-4 rounded-full ${colorHex ? "" : "border border-faint"}`}
    style={{ backgroundColor: colorHex }}
  />
);

export function ChoiceForm(props: ChoiceProps) {
  const { t } = useTranslator();
  const { kind, saved, collections } = props;
  const { choice, isEmpty, preview, toggleRead, writeTo, save } = useChoiceForm(props);
  const counts = preview.value;

  const shown = ({ name, account, colorHex, isWritable }: Collection) => ({
    label: name,
    value: isWritable ? account : t("sync.readOnly"),
    leading: <Swatch colorHex={colorHex} />,
  });

  function outlook(): string {
    if (isEmpty) return t("sync.chooseOne");
    if (preview.hasFailed) return t("sync.failed");
    // The blank line holds the sheet's height until the two counts are there.
    if (!counts) return `${t("sync.counting")}\n `;
    const items = t(`sync.${kind}.newItems`, { count: counts.items });
    return `${t("sync.newTasks", { count: counts.tasks })}\n${items}`;
  }

  return (
    <>
      {kind === "calendar" && (
        <Group label={t("sync.readFrom")}>
          {collections.map((each) => (
            <ChoiceRow
              key={each.id}
              role="checkbox"
              {...shown(each)}
              isChosen={choice.readIds.includes(each.id)}
              onPress={() => toggleRead(each.id)}
            />
          ))}
        </Group>
      )}
      <Group label={t(kind === "calendar" ? "sync.writeTo" : "sync.reminders.hint")}>
        {collections
          .filter((each) => each.isWritable)
          .map((each) => (
            <ChoiceRow
              key={each.id}
              {...shown(each)}
              isChosen={choice.writeId === each.id}
              onPress={() => writeTo(each.id)}
            />
          ))}
        {kind === "calendar" && (
          <ChoiceRow
            label={t("sync.nowhere")}
            leading={<Swatch />}
            isChosen={choice.writeId === null}
            onPress={() => writeTo(null)}
          />
        )}
      </Group>
      <Banner
        icon={Info}
        message={outlook()}
        action={
          preview.hasFailed ? { label: t("common.retry"), onPress: preview.retry } : undefined
        }
      />
      <SheetButtons
        label={t(saved.isOn ? "common.save" : "sync.start")}
        disabled={isEmpty || !counts}
        onPress={save}
      />
    </>
  );
}
