import type { SignaturePayload } from "@sheaf/common/signatures/signaturePayload";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

interface SignatureImageProps extends Pick<SignaturePayload, "outline"> {
  color: string;
  isCentered?: boolean;
}

/** Fits an outline in its parent view. */
export function SignatureImage({
  outline: { path, width, height },
  color,
  isCentered,
}: SignatureImageProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio={isCentered ? "xMidYMid meet" : "xMinYMid meet"}
    >
      <Path d={path} fill={color} />
    </Svg>
  );
}
