// Written by `npm run texts`.

import backup from "./backup.json";
import calendar from "./calendar.json";
import capture from "./capture.json";
import common from "./common.json";
import contact from "./contact.json";
import draft from "./draft.json";
import due from "./due.json";
import focus from "./focus.json";
import followUp from "./followUp.json";
import history from "./history.json";
import imports from "./imports.json";
import incoming from "./incoming.json";
import launch from "./launch.json";
import lists from "./lists.json";
import markup from "./markup.json";
import memo from "./memo.json";
import page from "./page.json";
import payment from "./payment.json";
import pdf from "./pdf.json";
import place from "./place.json";
import pro from "./pro.json";
import proof from "./proof.json";
import quickAdd from "./quickAdd.json";
import reminder from "./reminder.json";
import repeat from "./repeat.json";
import rescue from "./rescue.json";
import review from "./review.json";
import search from "./search.json";
import selection from "./selection.json";
import send from "./send.json";
import settings from "./settings.json";
import share from "./share.json";
import split from "./split.json";
import steps from "./steps.json";
import sync from "./sync.json";
import tabs from "./tabs.json";
import task from "./task.json";
import template from "./template.json";
import today from "./today.json";
import widgets from "./widgets.json";

export const fr = {
  backup,
  calendar,
  capture,
  common,
  contact,
  draft,
  due,
  focus,
  followUp,
  history,
  imports,
  incoming,
  launch,
  lists,
  markup,
  memo,
  page,
  payment,
  pdf,
  place,
  pro,
  proof,
  quickAdd,
  reminder,
  repeat,
  rescue,
  review,
  search,
  selection,
  send,
  settings,
  share,
  split,
  steps,
  sync,
  tabs,
  task,
  template,
  today,
  widgets,
};
