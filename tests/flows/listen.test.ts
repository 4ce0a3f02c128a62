import { createGuidePdf } from "../support/createGuidePdf";
import { expect, test } from "../support/flowTest";

const guide = { name: "Guide.pdf", bytes: await createGuidePdf() };

/** Gives the browser a voice that speaks each utterance until the test ends it. */
function installVoice(page) {
  return page.evaluate(() => {
    speechSynthesis.getVoices = () => [{}];
    speechSynthesis.speak = (utterance) => (window.utterance = utterance);
    speechSynthesis.cancel = () => (window.utterance = null);
  });
}

const pollUtterance = (page) =>
  expect.poll(() =>
    page.evaluate(
      () =>
        window.utterance && {
          text: window.utterance.text,
          rate: window.utterance.rate,
        },
    ),
  );

async function setSpeed(phone, rate) {
  const slider = phone.getControl("Speed", "slider");
  const { x, y } = await phone.getCenter(slider);
  const { width } = await slider.boundingBox();
  const getPoint = (value) => ({ x: x + ((value - 1.25) / 1.5) * width, y });
  await phone.dragFingers([getPoint(1)], [getPoint(rate)]);
}

test.beforeEach(async ({ phone, page }) => {
  await installVoice(page);
  await phone.openTool("Listen to PDF", [guide]);
  await pollUtterance(page).toEqual({ text: "High water is at six.", rate: 1 });
});

test("at 1.5×, speech plays, the page follows, and Pause stops it", async ({
  phone,
  page,
}) => {
  await setSpeed(phone, 1.5);
  await pollUtterance(page).toMatchObject({ rate: 1.5 });

  await page.evaluate("utterance.onend()");

  await pollUtterance(page).toEqual({
    text: "The Café opens at noon.",
    rate: 1.5,
  });
  await expect(phone.getControl("Page 2 of 12")).toBeVisible();
  await expect(
    page.getByTestId("page-2").getByTestId("highlight-sentence"),
  ).toBeInViewport();
  await phone.tapControl("Pause");
  await pollUtterance(page).toBeNull();
});

test("leaving the screen stops the speech, and the speed is remembered", async ({
  phone,
  page,
}) => {
  await setSpeed(phone, 1.5);

  await phone.tapControl("Back");

  await pollUtterance(page).toBeNull();
  await phone.openTool("Listen to PDF", [guide]);
  await expect(phone.getText("1.5×")).toBeVisible();
});
