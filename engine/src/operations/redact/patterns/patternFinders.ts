import type { TextFinder } from "@sheaf/common/text/findText";
import type { SensitivePattern } from "@sheaf/common/tools/privacy/redactTool";
import { findCards } from "./findCards";
import { findEmails } from "./findEmails";
import { findPhones } from "./findPhones";

export const PATTERN_FINDERS: Record<SensitivePattern, TextFinder> = {
  email: findEmails,
  phone: findPhones,
  card: findCards,
};
