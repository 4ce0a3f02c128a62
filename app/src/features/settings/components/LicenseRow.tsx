import type { LicenseNotice } from "@sheaf/common/model/LicenseNotice";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../common/components/AppText";
import { ListRow } from "../../../common/components/ListRow";
import { Sheet } from "../../../common/components/Sheet";
import { joinCaption } from "../../../common/formatting/useFormatters";

/** Licence files are wrapped at 80 columns, so their paragraphs are reflowed. */
function LicenseText({ text }: { text: string }): ReactElement {
  return (
    <>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} variant="caption">
          {paragraph.replace(/\s+/g, " ").trim()}
        </AppText>
      ))}
    </>
  );
}

export function LicenseRow({
  notice: { name, version, license, text },
}: {
  notice: LicenseNotice;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const caption = joinCaption(version, license);
  return (
    <>
      <ListRow
        hasChevron
        title={name}
        description={caption}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={name}
        subtitle={caption}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <LicenseText text={text} />
      </Sheet>
    </>
  );
}
