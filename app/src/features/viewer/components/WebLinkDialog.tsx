import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Dialog } from "../../../common/components/Dialog";
import { copyText } from "../../../common/copyText";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";

export function WebLinkDialog({
  url,
  onClose,
}: {
  url: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUrl } = useServices();

  function openLink(): void {
    onClose();
    openUrl(url).catch(() =>
      showSnackbar({
        text: t("viewer.link.failed"),
        action: { label: t("common.copy"), onPress: () => copyText(url) },
      }),
    );
  }

  return (
    <Dialog
      title={t("viewer.link.title")}
      message={t("viewer.link.message")}
      confirmButton={{ label: t("common.open"), onPress: openLink }}
      onClose={onClose}
    >
      <AppText selectable variant="bodyMedium" style={styles.url}>
        {url}
      </AppText>
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  url: {
    padding: 14,
    overflow: "hidden",
    borderRadius: RADII.badge,
    backgroundColor: colors.tint,
  },
}));
