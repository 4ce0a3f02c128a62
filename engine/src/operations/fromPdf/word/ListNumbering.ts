import type { ILevelsOptions, INumberingOptions } from "docx";
import type { ListItem, ListMarker } from "../../../structure/DocumentModel";
import { continuesList } from "../../../structure/listMarkers";
import { getMainStyle } from "../../../structure/spans";
import { toHalfPoints, toTwips } from "../units";

/** In font sizes. */
const INDENT_PER_LEVEL = 2;

function createLevels({ level, marker, spans }: ListItem): ILevelsOptions[] {
  const { fontSize, fontFamily } = getMainStyle(spans);
  const hanging = toTwips(INDENT_PER_LEVEL * fontSize);
  return Array.from({ length: level }, (_, index) => ({
    level: index,
    format: marker.format,
    text: marker.text.replace(/\w+/, `%${index + 1}`),
    start: marker.ordinal,
    style: {
      run: { size: toHalfPoints(fontSize), font: fontFamily },
      paragraph: { indent: { left: (index + 1) * hanging, hanging } },
    },
  }));
}

/** Turns printed markers into Word lists that count to the same numbers. */
export class ListNumbering {
  readonly config: INumberingOptions["config"][number][] = [];
  /** The last item of each level and format. A list may resume after other paragraphs. */
  private readonly openLists = new Map<
    string,
    { marker: ListMarker; reference: string }
  >();

  addItem(item: ListItem): { reference: string; level: number } {
    const { marker, level, spans } = item;
    const key = [level, marker.format, getMainStyle(spans).fontSize].join();
    const openList = this.openLists.get(key);
    const reference =
      openList && continuesList(openList.marker, marker)
        ? openList.reference
        : this.addList(item);
    this.openLists.set(key, { marker, reference });
    return { reference, level: level - 1 };
  }

  private addList(item: ListItem): string {
    const reference = `list${this.config.length}`;
    this.config.push({ reference, levels: createLevels(item) });
    return reference;
  }
}
