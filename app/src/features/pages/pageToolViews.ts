import type { ToolViews } from "../tools/ToolView";
import { AddPagesForm } from "./components/AddPagesForm";
import { CombineNotices, SplitNotice } from "./components/ResultNotices";
import { SplitForm } from "./components/SplitForm";
import { OrganizeWorkspace } from "./screens/OrganizeWorkspace";
import { RotateWorkspace } from "./screens/RotateWorkspace";
import { SelectPagesWorkspace } from "./screens/SelectPagesWorkspace";

export const pageToolViews: ToolViews = {
  merge: { ResultDetails: CombineNotices },
  split: { Form: SplitForm, ResultDetails: SplitNotice },
  organize: { Workspace: OrganizeWorkspace },
  "extract-pages": { Workspace: SelectPagesWorkspace },
  "remove-pages": { Workspace: SelectPagesWorkspace },
  "add-pages": { Form: AddPagesForm, ResultDetails: CombineNotices },
  rotate: { Workspace: RotateWorkspace },
};
