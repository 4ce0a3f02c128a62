import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../../common/components/Card";
import { ListRow } from "../../../common/components/ListRow";
import { IconButton } from "../../../common/components/IconButton";
import { InputCard } from "../../intake/components/InputCard";
import { IntakeFailures } from "../../intake/components/IntakeFailures";
import type { InputSelection } from "../../intake/hooks/useInputList";

export function WatermarkImagePicker({
  images,
}: {
  images: InputSelection;
}): ReactElement {
  const { t } = useTranslation();
  const [image] = images.inputs;
  return (
    <>
      <IntakeFailures failures={images.failures} />
      {image ? (
        <InputCard file={image}>
          <IconButton
            icon="close"
            label={t("layout.removePicture")}
            onPress={() => images.list.removeInput(image)}
          />
        </InputCard>
      ) : (
        <ListCard>
          <ListRow
            hasChevron
            icon="image-outline"
            title={t("layout.pickPhoto")}
            onPress={() => images.pickFiles("photos")}
          />
          <ListRow
            hasChevron
            icon="folder-outline"
            title={t("layout.pickFile")}
            onPress={() => images.pickFiles("documents")}
          />
        </ListCard>
      )}
    </>
  );
}
