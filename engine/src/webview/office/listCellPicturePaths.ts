import { findRelatedPath, readNumber, readXmlPart } from "./workbookParts";

const RELATIONS_PATH = "xl/richData/richValueRel.xml";
const PICTURE_KEY = "_rvRel:LocalImageIdentifier";

/** Returns the path of the picture in a cell by its `vm` attribute minus 1, or "" for another kind of value. */
export function listCellPicturePaths(archive: Uint8Array): string[] {
  const listElements = (path: string, selector: string): Element[] => [
    ...readXmlPart(archive, path).querySelectorAll(selector),
  ];
  const relations = listElements(RELATIONS_PATH, "rel");
  if (relations.length === 0) return [];
  const structures = listElements("xl/richData/rdrichvaluestructure.xml", "s");
  const values = listElements("xl/richData/rdrichvalue.xml", "rv");
  const metadata = readXmlPart(archive, "xl/metadata.xml");
  const valueIndexes = metadata.querySelectorAll(
    'futureMetadata[name="XLRICHVALUE"] rvb',
  );

  return [...metadata.querySelectorAll("valueMetadata > bk")].map((block) => {
    const valueIndex =
      valueIndexes[readNumber(block.querySelector("rc"), "v", -1)];
    const value = values[readNumber(valueIndex, "i", -1)];
    const keys = structures[readNumber(value, "s", -1)]?.children ?? [];
    const keyIndex = [...keys].findIndex(
      (key) => key.getAttribute("n") === PICTURE_KEY,
    );
    const relation =
      relations[Number(value?.querySelectorAll("v")[keyIndex]?.textContent)];
    return relation
      ? findRelatedPath(archive, RELATIONS_PATH, relation.getAttribute("r:id"))
      : "";
  });
}
