import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement, ReactNode } from "react";
import { Card } from "../../../common/components/Card";
import { FileRow } from "../../../common/components/FileRow";
import { useFormatters } from "../../../common/formatting/useFormatters";
import { InputThumbnail } from "../../../common/previews/InputThumbnail";

/** `children` are the trailing actions. */
export function InputCard({
  file,
  children,
}: {
  file: InputFile;
  children?: ReactNode;
}): ReactElement {
  const { describeFile } = useFormatters();
  return (
    <Card>
      <FileRow
        name={file.name}
        caption={describeFile(file)}
        thumbnail={<InputThumbnail file={file} />}
      >
        {children}
      </FileRow>
    </Card>
  );
}
