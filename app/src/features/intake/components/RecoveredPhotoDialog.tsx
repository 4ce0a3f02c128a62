import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useServices } from "../../../app/ServicesContext";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { Dialog } from "../../../common/components/Dialog";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { LocalImage } from "../../../common/previews/LocalImage";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { saveToDevice } from "../../files/services/exportFiles";
import { ScanDraft } from "../../toPdf/scan/ScanDraft";
import {
  dismissRecoveredPhoto,
  useRecoveredPhotoStore,
} from "../services/recoveredPhotoStore";

/** Offers the photo that was taken after the system had killed the app. */
export function RecoveredPhotoDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { files, exporter } = useServices();
  const photo = useRecoveredPhotoStore((state) => state.photo);

  const scanAction = useAsyncAction(async (file: InputFile) => {
    await new ScanDraft(files).appendPhoto(file);
    dismissRecoveredPhoto();
    navigation.navigate("Tool", { toolId: "camera-to-pdf" });
  });
  const saveAction = useAsyncAction(async (file: InputFile) => {
    const fileName = await saveToDevice(exporter, file);
    dismissRecoveredPhoto();
    showSnackbar({ text: t("files.saved", { fileName, count: 1 }) });
  });

  if (!photo) return null;
  return (
    <Dialog
      title={t("intake.recoveredPhoto.title")}
      message={t("intake.recoveredPhoto.message")}
      confirmButton={{
        label: t("intake.recoveredPhoto.addToScan"),
        onPress: () => scanAction.run(photo),
      }}
      secondaryButton={{
        label: t("files.save"),
        onPress: () => saveAction.run(photo),
      }}
      onClose={dismissRecoveredPhoto}
    >
      <LocalImage
        uri={photo.uri}
        accessibilityLabel={photo.name}
        style={styles.photo}
      />
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  photo: {
    height: 180,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
}));
