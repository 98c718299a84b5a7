import { useState } from "react";

import { describeFailure } from "@packages/core/lib/refusal";
import { type TemplateItem, templateItemSchema } from "@packages/domain/template/templateSchema";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";

import { readCount } from "../../components/common/CountField";
import { Field } from "../../components/common/Field";
import { Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { SwitchRow } from "../../components/common/SwitchRow";
import { TimeChips } from "../../components/due/TimeChips";
import { ListRow } from "../../components/list/ListRow";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, useUnsavedSheet } from "../../state/sheets";
import { InheritedRows } from "./InheritedRows";

type Props = {
  item: TemplateItem;
  onSave(item: TemplateItem): Promise<void>;
  onRemove(item: TemplateItem): Promise<void>;
};

export function ItemSheet({ item, onSave, onRemove }: Props) {
  const { t } = useTranslator();
  const run = useSingleRun();
  const [edited, setEdited] = useState(item);
  const [hasDate, setHasDate] = useState(item.offsetDays !== null);
  const [days, setDays] = useState(String(item.offsetDays ?? 0));
  const [hasTried, setHasTried] = useState(false);
  useUnsavedSheet(edited !== item);

  const change = (patch: Partial<TemplateItem>) => setEdited((before) => ({ ...before, ...patch }));
  const offsetDays = readCount(days);
  const result = { ...edited, ...(hasDate ? { offsetDays } : { offsetDays: null, time: null }) };

  function errorOf(field: "title" | "notes" | "offsetDays") {
    const { error } = templateItemSchema.shape[field].safeParse(result[field]);
    return hasTried && error ? describeFailure(error, t) : undefined;
  }
  function save() {
    if (templateItemSchema.safeParse(result).success) run(() => onSave(result).then(closeSheet));
    else setHasTried(true);
  }

  return (
    <Sheet title={t("template.editItem")}>
      <Field
        label={t("task.title")}
        value={edited.title}
        error={errorOf("title")}
        onChangeText={(title) => change({ title })}
      />
      <Field
        label={t("task.notes")}
        value={edited.notes ?? ""}
        error={errorOf("notes")}
        onChangeText={(notes) => change({ notes })}
        multiline
      />
      <Rows>
        <ListRow listId={edited.listId} onChange={(listId) => change({ listId })} />
        <InheritedRows item={item} edited={edited} onChange={change} />
        <SwitchRow
          icon={Camera}
          label={t("proof.ask")}
          isOn={Boolean(edited.requireProof)}
          onChange={(requireProof) => change({ requireProof })}
        />
        <SwitchRow
          icon={Calendar}
          label={t("template.hasDate")}
          isOn={hasDate}
          onChange={setHasDate}
        />
      </Rows>
      {hasDate && (
        <>
          <Field
            label={t("template.days")}
            value={days}
            error={errorOf("offsetDays")}
            onChangeText={setDays}
            inputMode="numeric"
            selectTextOnFocus
          />
          <TimeChips value={edited.time} onChange={(time) => change({ time })} />
        </>
      )}
      <SheetButtons
        label={t("common.save")}
        onPress={save}
        onRemove={() => run(() => onRemove(item).then(closeSheet))}
      />
    </Sheet>
  );
}
