import { CanvasDriver } from "../support/CanvasDriver";
import { createGuidePdf, LINK_POINTS } from "../support/createGuidePdf";
import { expect, test } from "../support/flowTest";

const guide = { name: "Guide.pdf", bytes: await createGuidePdf() };

const expectPage = (phone, pageNumber) =>
  expect(phone.getControl(`Page ${pageNumber} of 12`)).toBeVisible();

test.beforeEach(({ phone }) => phone.openTool("Read PDF", [guide]));

test("search ignores case and accents, and steps through highlighted results", async ({
  phone,
}) => {
  await phone.tapControl("Search");
  await phone.fillField("Search this PDF", "CAFE");
  await expect(phone.getText("1 of 3")).toBeVisible();

  await phone.tapControl("Next result");

  await expect(phone.getText("2 of 3")).toBeVisible();
  await expect(
    new CanvasDriver(phone).getPage(6).getByTestId("highlight-currentMatch"),
  ).toBeInViewport();
});

test("a file reopens at the last page read, after a restart", async ({
  phone,
  page,
}) => {
  await phone.tapControl("Page 1 of 12");
  await phone.fillField("Page number", "13");
  await expect(phone.getControl("Go")).toBeDisabled();
  await phone.fillField("Page number", "11");
  await phone.tapControl("Go");
  await expect(page.getByTestId("page-11")).toBeInViewport();

  await phone.restartApp();
  await phone.openTool("Read PDF", [guide]);

  await expectPage(phone, 11);
});

test("a bookmark and a thumbnail lead to their pages", async ({ phone }) => {
  await phone.tapControl("Contents");
  await phone.tapControl(/Équinoxes/);
  await expectPage(phone, 9);

  await phone.tapControl("Contents");
  await phone.tapControl("Pages", "radio");
  await phone.tapControl("Go to page 7");
  await expectPage(phone, 7);
});

test("an internal link leads to its page and offers the way back", async ({
  phone,
}) => {
  await new CanvasDriver(phone).tapAt(LINK_POINTS.internal);
  await expectPage(phone, 9);

  await phone.tapControl("Back to page 1");

  await expectPage(phone, 1);
});

test("a web link opens only after its address is shown", async ({
  phone,
  page,
}) => {
  await page.evaluate(
    "window.openedUrls = []; window.open = (url) => openedUrls.push(url); null",
  );

  await new CanvasDriver(phone).tapAt(LINK_POINTS.web);
  await expect(phone.getText("https://example.com/tides")).toBeVisible();
  expect(await page.evaluate("openedUrls")).toEqual([]);
  await phone.tapControl("Open");

  await expect
    .poll(() => page.evaluate("openedUrls"))
    .toEqual(["https://example.com/tides"]);
});

test("a long press selects a word, and a handle extends what is copied", async ({
  phone,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.sendTouch("touchStart", [
    await new CanvasDriver(phone).toScreenPoint({ x: 155, y: 385 }),
  ]);
  const handle = await phone.getCenter(page.getByTestId("selection-last"));
  await phone.sendTouch("touchEnd");

  await phone.dragFingers([handle], [{ x: handle.x + 120, y: handle.y }]);
  await phone.tapControl("Copy");

  await expect(phone.getText("Copied")).toBeVisible();
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(
    "water is at six.",
  );
});

test("the scrubber crosses the document in one drag", async ({
  phone,
  page,
}) => {
  await expectPage(phone, 1);
  await phone.dragFingers([{ x: 250, y: 400 }], [{ x: 250, y: 380 }]);
  const thumb = await phone.getCenter(page.getByTestId("scrubber"));

  await phone.dragFingers(
    [thumb],
    [{ x: thumb.x, y: page.viewportSize().height - 1 }],
  );

  await expectPage(phone, 12);
});
