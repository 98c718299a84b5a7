import { useState } from "react";

import {
  type PaymentChoices,
  correctionOf,
  draftPayment,
} from "@packages/domain/draft/draftPayment";
import type { Due } from "@packages/domain/due/due";
import { usualCurrency } from "@packages/domain/payment/accountKind";
import type { Payment } from "@packages/domain/payment/paymentSchema";
import { paymentByDue } from "@packages/domain/paymentCode/paymentByDue";
import { type RepeatRule, onDates } from "@packages/domain/repeat/repeatRule";
import type { Suggestion } from "@packages/domain/suggestion/suggestTask";

import { useTranslator } from "../../hooks/useTranslator";

/** The payment that was `found`, for the draft's date and with the person's corrections. */
export function useDraftPayment(
  found: Payment | null,
  suggestion: Suggestion,
  due: Due | null,
  kept?: PaymentChoices,
) {
  const currency = usualCurrency(useTranslator().region.tag);
  const [choices, setChoices] = useState(kept ?? { corrections: [] });
  const payment = draftPayment(found && paymentByDue(found, suggestion.due, null), choices, due);
  const plan = suggestion.document?.instalments.map(({ date }) => date.value) ?? [];
  const first = [due?.date, choices.instalmentDate].find((date) => date && plan.includes(date));
  const instalmentDates = plan.filter((date) => due && date >= (first ?? date));

  return {
    payment,
    choices,
    /** From the chosen one on, or else from the proposed one. */
    instalmentDates,
    /** Reminding of all instalments starts with the chosen one, also after a change of mind. */
    followingPlan(rule: RepeatRule | null): RepeatRule | null {
      if (!rule?.dates?.every((date) => plan.includes(date))) return rule;
      return instalmentDates.length > 1 ? onDates(instalmentDates) : null;
    },
    noteDue(chosen?: Due | null) {
      if (chosen && plan.includes(chosen.date))
        setChoices({ ...choices, instalmentDate: chosen.date });
    },
    correct(edited: Payment) {
      if (payment)
        setChoices({
          ...choices,
          corrections: [...choices.corrections, correctionOf(payment, edited, currency)],
        });
    },
  };
}
