import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { layoutTextQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Hint } from "../components/Hint";
import { useCachedQuery } from "../hooks/useCachedQuery";

export function MissingCharactersWarning({
  text,
  fontFamily,
}: EditOpOf<"text">["payload"]): ReactElement | null {
  const { t } = useTranslation();
  // Every font has ASCII, so ordinary typing repeats one cached query.
  const params = {
    text: text.replace(/[\s!-~]/g, ""),
    fontFamily,
    fontSize: 1,
  };
  const characters = useCachedQuery(
    layoutTextQuery,
    params,
  )?.missingCharacters.join(" ");
  return characters ? (
    <Hint isWarning text={t("editor.text.missingCharacters", { characters })} />
  ) : null;
}
