import type { EditorTool } from "../editor/tools/EditorTool";
import { SignBar } from "./components/SignBar";
import { handleSignTap } from "./state/signatureActions";

export const signTool: EditorTool = {
  id: "sign",
  icon: "signature-freehand",
  Bar: SignBar,
  onTap: handleSignTap,
};
