import { openPdf, readPages } from "./readPdf";

async function getTargetPageNumber(document, destination) {
  const [pageRef] =
    typeof destination === "string"
      ? await document.getDestination(destination)
      : destination;
  return (await document.getPageIndex(pageRef)) + 1;
}

/** Returns the annotations of one subtype, in page order. */
export async function readAnnotationsOfType(bytes, subtype) {
  const annotations = await Promise.all(
    (await readPages(bytes)).map((page) => page.getAnnotations()),
  );
  return annotations
    .flat()
    .filter((annotation) => annotation.subtype === subtype);
}

/** Returns the page number that each link opens. */
export async function readLinkTargets(bytes) {
  const document = await openPdf(bytes);
  const links = await readAnnotationsOfType(bytes, "Link");
  return Promise.all(
    links.map(({ dest }) => getTargetPageNumber(document, dest)),
  );
}

/** Returns the page number of each top-level bookmark, by title. */
export async function readBookmarkTargets(bytes, password?) {
  const document = await openPdf(bytes, password);
  const entries = ((await document.getOutline()) ?? []).map(
    async ({ title, dest }) => [
      title,
      await getTargetPageNumber(document, dest),
    ],
  );
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns the value of each widget's field, by full name. */
export async function readWidgetValues(bytes) {
  const widgets = await readAnnotationsOfType(bytes, "Widget");
  return Object.fromEntries(
    widgets.map(({ fieldName, fieldValue }) => [fieldName, fieldValue]),
  );
}
