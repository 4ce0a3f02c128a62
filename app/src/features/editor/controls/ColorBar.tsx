import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ColorSwatches } from "../../../common/components/ColorSwatches";
import { useIsNarrowScreen } from "../../../common/hooks/useIsNarrowScreen";
import { ColorButton } from "./ColorButton";
import { FloatingBar } from "./FloatingBar";

interface ColorBarProps {
  presets: readonly string[];
  value: string;
  onChange(color: string): void;
  /** The controls that precede the swatches. */
  children: ReactNode;
}

/** A bar that ends in colour swatches. On a narrow screen, a button opens them in a bar of their own. */
export function ColorBar({
  children,
  ...swatchProps
}: ColorBarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const swatches = <ColorSwatches label={t("editor.color")} {...swatchProps} />;
  if (!isNarrow)
    return (
      <FloatingBar isWide>
        {children}
        {swatches}
      </FloatingBar>
    );
  return (
    <>
      {isExpanded && <FloatingBar>{swatches}</FloatingBar>}
      <FloatingBar>
        {children}
        <ColorButton
          color={swatchProps.value}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </FloatingBar>
    </>
  );
}
