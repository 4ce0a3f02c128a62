import type { MetadataName } from "@sheaf/common/tools/layout/editMetadataTool";

const NAMESPACES = {
  dc: "http://purl.org/dc/elements/1.1/",
  pdf: "http://ns.adobe.com/pdf/1.3/",
  rdf: "http://www.w3.org/1999/02/22-rdf-syntax-ns#",
  xml: "http://www.w3.org/XML/1998/namespace",
  xmp: "http://ns.adobe.com/xap/1.0/",
};
const EMPTY_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${NAMESPACES.rdf}"><rdf:Description rdf:about=""/></rdf:RDF></x:xmpmeta>`;
const PACKET_HEADER =
  '<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>';
const PACKET_TRAILER = '<?xpacket end="w"?>';
const DEFAULT_LANGUAGE = "x-default";
const LIST_SEPARATOR = /\s*[,;]\s*/;

type XmpName = MetadataName | "creationDate" | "modificationDate";

/** Dates are in ISO 8601. An empty value stands for no property. */
type XmpValues = Record<XmpName, string>;

type Property = readonly [
  prefix: keyof typeof NAMESPACES,
  localName: string,
  container?: "Alt" | "Bag" | "Seq",
];

/** ISO 32000, table 317, and the copies that Acrobat keeps in step. */
const PROPERTIES: Record<XmpName, Property[]> = {
  title: [["dc", "title", "Alt"]],
  author: [["dc", "creator", "Seq"]],
  subject: [["dc", "description", "Alt"]],
  keywords: [
    ["pdf", "Keywords"],
    ["dc", "subject", "Bag"],
  ],
  creator: [["xmp", "CreatorTool"]],
  producer: [["pdf", "Producer"]],
  creationDate: [["xmp", "CreateDate"]],
  modificationDate: [
    ["xmp", "ModifyDate"],
    ["xmp", "MetadataDate"],
  ],
};

/** Older producers repeat the values under these names. */
const ALIASES = [
  "Title",
  "Author",
  "Subject",
  "Description",
  "Creator",
  "ModDate",
].flatMap((localName): Property[] => [
  ["pdf", localName],
  ["xmp", localName],
]);

function findRdfElements(
  parent: Document | Element,
  localName: string,
): Element[] {
  return [...parent.getElementsByTagNameNS(NAMESPACES.rdf, localName)];
}

/** Returns the descriptions of the document itself. XMP that does not parse counts as empty. */
function parseDescriptions(xml: string): [Element, ...Element[]] {
  const markup = xml.slice(xml.indexOf("<"), xml.lastIndexOf(">") + 1);
  const xmp = new DOMParser().parseFromString(markup, "application/xml");
  const [first, ...others] = findRdfElements(xmp, "Description").filter(
    ({ parentElement }) => parentElement?.localName === "RDF",
  );
  return first && !xmp.querySelector("parsererror")
    ? [first, ...others]
    : parseDescriptions(EMPTY_XMP);
}

function findPropertyElements(
  description: Element,
  [prefix, localName]: Property,
): Element[] {
  return [...description.children].filter(
    (child) =>
      child.namespaceURI === NAMESPACES[prefix] &&
      child.localName === localName,
  );
}

function readProperty(description: Element, property: Property): string {
  const [prefix, localName, container] = property;
  const [element] = findPropertyElements(description, property);
  if (!element)
    return description.getAttributeNS(NAMESPACES[prefix], localName) ?? "";
  const items = findRdfElements(element, "li");
  const defaultItem =
    items.find((item) => item.getAttribute("xml:lang") === DEFAULT_LANGUAGE) ??
    items[0];
  const sources =
    container === "Alt" || !defaultItem ? [defaultItem ?? element] : items;
  return sources
    .map(({ textContent }) => textContent.trim())
    .filter(Boolean)
    .join("; ");
}

function removeProperty(description: Element, property: Property): void {
  description.removeAttributeNS(NAMESPACES[property[0]], property[1]);
  for (const element of findPropertyElements(description, property))
    element.remove();
}

function appendElement(
  parent: Element,
  [prefix, localName]: Property,
): Element {
  return parent.appendChild(
    parent.ownerDocument.createElementNS(
      NAMESPACES[prefix],
      `${prefix}:${localName}`,
    ),
  );
}

function appendProperty(
  description: Element,
  property: Property,
  value: string,
): void {
  const [, , container] = property;
  const element = appendElement(description, property);
  if (!container) return element.append(value);
  const list = appendElement(element, ["rdf", container]);
  for (const text of container === "Bag"
    ? value.split(LIST_SEPARATOR).filter(Boolean)
    : [value]) {
    const item = appendElement(list, ["rdf", "li"]);
    item.append(text);
    if (container === "Alt")
      item.setAttributeNS(NAMESPACES.xml, "xml:lang", DEFAULT_LANGUAGE);
  }
}

export async function readXmp({ xml }: { xml: string }): Promise<XmpValues> {
  const descriptions = parseDescriptions(xml);
  const readValue = (properties: Property[]): string =>
    properties
      .flatMap((property) =>
        descriptions.map((description) => readProperty(description, property)),
      )
      .find(Boolean) ?? "";
  return Object.fromEntries(
    Object.entries(PROPERTIES).map(([name, properties]) => [
      name,
      readValue(properties),
    ]),
  ) as XmpValues;
}

/** Returns a packet with `values` and every other property of `xml`, such as its PDF/A level. */
export async function updateXmp({
  xml,
  values,
}: {
  xml: string;
  values: XmpValues;
}): Promise<string> {
  const descriptions = parseDescriptions(xml);
  for (const property of [...Object.values(PROPERTIES).flat(), ...ALIASES])
    for (const description of descriptions)
      removeProperty(description, property);
  const [description] = descriptions;
  for (const [name, value] of Object.entries(values)) {
    if (!value) continue;
    for (const property of PROPERTIES[name as XmpName])
      appendProperty(description, property, value);
  }
  const markup = new XMLSerializer().serializeToString(
    description.ownerDocument.documentElement,
  );
  return [PACKET_HEADER, markup, PACKET_TRAILER].join("\n");
}
