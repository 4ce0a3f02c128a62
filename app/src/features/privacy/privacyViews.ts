import { RedactResult } from "../redact/components/RedactResult";
import { RedactScreen } from "../redact/screens/RedactScreen";
import { useSettingsStore } from "../settings/services/settingsStore";
import type { ToolViews } from "../tools/ToolView";
import { CompressResult } from "./components/CompressResult";
import { HiddenDataForm } from "./components/HiddenDataForm";
import { HiddenDataResult } from "./components/HiddenDataResult";
import { ProtectForm, UnlockForm } from "./components/PasswordForms";
import { RepairResult } from "./components/RepairResult";
import { SuccessNotice } from "./components/SuccessNotice";

export const privacyViews: ToolViews = {
  compress: {
    ResultDetails: CompressResult,
    getInitialOptions: () => ({
      level: useSettingsStore.getState().defaultCompress,
    }),
  },
  redact: { Workspace: RedactScreen, ResultDetails: RedactResult },
  "remove-hidden-data": {
    Form: HiddenDataForm,
    ResultDetails: HiddenDataResult,
  },
  protect: {
    Form: ProtectForm,
    ResultDetails: SuccessNotice,
    getInitialOptions: () => ({ newPassword: "", repeatedPassword: "" }),
  },
  unlock: {
    Form: UnlockForm,
    ResultDetails: SuccessNotice,
    // The tool's runLabel is the confirmation, so no Job starts without it.
    getInitialOptions: () => ({ ownershipConfirmed: true }),
  },
  repair: { ResultDetails: RepairResult },
  "web-optimize": { ResultDetails: SuccessNotice },
};
