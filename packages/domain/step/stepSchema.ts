import { z } from "zod";

import { lineSchema } from "../text/typedText";

export const STEPS_MAX = 100;
export const STEP_TITLE_MAX = 200;

export const stepTitleSchema = lineSchema(STEP_TITLE_MAX, {
  empty: "steps.empty",
  tooLong: "steps.tooLong",
});

const stepSchema = z.object({ title: stepTitleSchema, isDone: z.boolean().optional() });
export type StepContent = z.infer<typeof stepSchema>;

export const stepsSchema = z.array(stepSchema).max(STEPS_MAX, "steps.tooMany");

export const unticked = (steps: StepContent[]): StepContent[] =>
  steps.map(({ title }) => ({ title, isDone: false }));
