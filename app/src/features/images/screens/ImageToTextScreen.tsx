import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionFields } from "../../tools/components/OptionFields";
import type { ToolViewProps } from "../../tools/ToolView";
import { usePicture } from "../hooks/usePicture";
import { ImageScreen } from "./ImageScreen";

export function ImageToTextScreen(props: ToolViewProps): ReactElement {
  const { tool, form, selection } = props;
  const { t } = useTranslation();
  const picture = usePicture(props);
  return (
    <ImageScreen
      {...props}
      showsFullName
      picture={picture}
      saveLabel={t("images.recognition.run")}
    >
      <OptionFields tool={tool} form={form} inputs={selection.inputs} />
    </ImageScreen>
  );
}
