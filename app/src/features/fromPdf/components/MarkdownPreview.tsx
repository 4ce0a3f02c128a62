import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextStyle } from "react-native";
import { Renderer, useMarkdown } from "react-native-marked";
import { createStylesHook } from "../../../app/theme/theme";
import { FONT_FAMILIES, RADII, TEXT_VARIANTS } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { CODE_STYLE } from "./codeStyle";
import { TableGrid } from "./TableGrid";

/** The converter defines its pictures at the end of the file, which an excerpt may cut or lack. */
const PICTURE_DEFINITIONS = /^\[picture-\d+\]:[^]*/m;
const PICTURE_REFERENCES = /\]\[picture-\d+\]/g;

function PicturePlaceholder(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.picture}>
      <Icon name="image-outline" size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t("fromPdf.picture")}
      </AppText>
    </View>
  );
}

/** Loads no picture and opens no link. */
class InertRenderer extends Renderer {
  override image(): ReactNode {
    return <PicturePlaceholder key={this.getKey()} />;
  }

  override linkImage(): ReactNode {
    return this.image();
  }

  override link(
    children: string | ReactNode[],
    _href: string,
    styles?: TextStyle,
  ): ReactNode {
    return this.text(children, styles);
  }

  /** The library's table puts each run of a cell on its own line, and cannot take the focus. */
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    const gridRows = [header, ...rows].map((row) =>
      row.map((runs) => ({ text: runs.length > 0 ? runs : "" })),
    );
    return (
      <Card key={this.getKey()}>
        <TableGrid rows={gridRows} />
      </Card>
    );
  }
}

export function MarkdownPreview({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const styles = useStyles();
  const [renderer] = useState(() => new InertRenderer());
  const source = markdown
    .replace(PICTURE_DEFINITIONS, "")
    .replace(PICTURE_REFERENCES, "]()");
  return (
    <View style={styles.blocks}>
      {useMarkdown(source, { renderer, styles })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  // The weight is part of the family's name; a second one would make Android fall back.
  const text = {
    ...TEXT_VARIANTS.body,
    fontWeight: "normal",
    color: colors.text,
  } as const;
  const heading = {
    ...text,
    marginVertical: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const minorHeading = { ...heading, ...TEXT_VARIANTS.bodyStrong };
  return {
    text,
    li: text,
    em: text,
    strong: { ...text, fontFamily: FONT_FAMILIES.semiBold },
    link: { ...text, fontStyle: "normal", color: colors.primary },
    h1: { ...heading, ...TEXT_VARIANTS.title },
    h2: { ...heading, ...TEXT_VARIANTS.section },
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    blocks: { gap: 10 },
    paragraph: { paddingVertical: 0 },
    code: { padding: 12, backgroundColor: colors.background },
    codeText: { ...CODE_STYLE, color: colors.text },
    picture: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      padding: 12,
      borderRadius: RADII.small,
      backgroundColor: colors.background,
    },
  };
});
