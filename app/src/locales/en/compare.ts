import { CHANGE_LABELS } from "@sheaf/common/compare/changeLabels";

export const compare = {
  title: "Compare",
  comparing: "Looking for changes",
  original: "Original",
  revised: "Revised",
  swap: "Swap original and revised",
  saveReport: "Report",
  position: "Change {{index, number}} of {{total, number}}",
  previousChange: "Previous change",
  nextChange: "Next change",
  kinds: CHANGE_LABELS.en,
  quotes: { original: "− {{text}}", revised: "+ {{text}}" },
  changeCount_one: "{{count, number}} change found",
  changeCount_other: "{{count, number}} changes found",
  noChanges: "No differences found",
  noChangesDetail:
    "“{{original}}” and “{{revised}}” have the same text, and their pages look the same.",
  chooseOthers: "Compare other files",
};
