import { createList } from "@packages/core/commands/list/createList";
import { completeTask } from "@packages/core/commands/task/completeTask";
import { createTask, createTasks } from "@packages/core/commands/task/createTasks";
import type { Core } from "@packages/core/services/core";
import { storePhoto } from "@packages/core/services/media/storePhoto";
import type { AttachmentDraft } from "@packages/domain/attachment/attachmentSchema";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { DAY_MINUTES } from "@packages/domain/reminder/reminderSet";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import { DAY_MS, addDays } from "@packages/domain/time/wallTime";

import { type SamplePhoto, samplePhotoUrl } from "./samplePhotos";

export const storeSample = async (
  core: Core,
  name: SamplePhoto,
  ocrText?: string,
): Promise<AttachmentDraft> => ({
  kind: "photo",
  ocrText,
  ...(await storePhoto(core, samplePhotoUrl(name))),
});

/** A family's ordinary week. */
export async function addSampleTasks(core: Core): Promise<void> {
  const letter = await storeSample(
    core,
    "school-letter",
    "Elmfield Primary School\nSchool trip to the science museum",
  );
  const bill = await storeSample(core, "water-bill", "Northbrook Water\nYour water bill");
  const note = await storeSample(core, "rent-note", "Pay rent by\n3 March");
  const plant = await storeSample(core, "plant");
  const parcel = await storeSample(core, "parcel");

  await core.store.write(async (tx) => {
    const home = await createList(tx, { name: "Home", colorHex: PRESET_COLORS.green });
    const bills = await createList(tx, { name: "Bills", colorHex: PRESET_COLORS.amber });
    const school = await createList(tx, { name: "School", colorHex: PRESET_COLORS.blue });
    const groceries = await createList(tx, { name: "Groceries", colorHex: PRESET_COLORS.rose });
    const inDays = (days: number, time: string | null = null) => ({
      date: addDays(tx.now.date, days),
      time,
    });

    await createTasks(tx, [
      {
        title: "Sign the school trip form",
        listId: school,
        due: inDays(-1),
        attachments: [letter],
      },
      { title: "Return the parcel", listId: home, due: inDays(0, "12:30") },
      {
        title: "Call the insurer",
        listId: bills,
        due: inDays(0, "16:00"),
        reminders: { offsets: [0, 15], nagEveryMinutes: 10 },
      },
      {
        title: "Water the plants",
        listId: home,
        due: inDays(0, "18:00"),
        requireProof: true,
        repeatRule: { mode: "afterCompletion", interval: 3, unit: "day" },
        attachments: [plant],
      },
      {
        title: "Bins out",
        listId: home,
        due: inDays(1, "07:00"),
        repeatRule: { mode: "fixed", interval: 1, unit: "week" },
      },
      {
        title: "Pay rent",
        due: inDays(55),
        attachments: [note],
        repeatRule: { mode: "fixed", interval: 1, unit: "month" },
      },
      {
        title: "Your water bill",
        listId: bills,
        due: inDays(14),
        attachments: [bill],
        reminders: { offsets: [0, DAY_MINUTES], nagEveryMinutes: DAY_MINUTES },
      },
      { title: "Boiler service", listId: home, due: inDays(14, "09:30") },
      ...["Oat milk", "Tomatoes", "Washing-up liquid", "Birthday candles"].map((title) => ({
        title,
        listId: groceries,
      })),
    ]);

    const done: [daysAgo: number, TaskDraft][] = [
      [
        3,
        { title: "Repot the fern", listId: home, attachments: [{ ...plant, kind: "proofPhoto" }] },
      ],
      [3, { title: "Book a haircut" }],
      [2, { title: "Send the meter reading", listId: bills, attachments: [bill] }],
      [
        1,
        {
          title: "Post the birthday present",
          listId: home,
          attachments: [{ ...parcel, kind: "proofPhoto" }],
        },
      ],
      [1, { title: "Run 5 km" }],
      [0, { title: "Coffee beans", listId: groceries }],
    ];
    for (const [daysAgo, draft] of done)
      await completeTask(tx, await createTask(tx, draft), {
        at: tx.now.instant - daysAgo * DAY_MS,
      });
  });
}
