import { writeFile } from "node:fs/promises";
import { PageSizes, PDFDocument, rgb, StandardFonts } from "pdf-lib";
import { chromium } from "playwright-core";
import { getChromiumLaunchOptions } from "../../runner/chromium";

const HTML_SAMPLES = ["Coastal navigation", "Invoice", "Rental application"];
const PHOTO_SIZE = { width: 2400, height: 1800 };
const A4_CSS_SIZE = { width: 794, height: 1123 };

const browser = await chromium.launch(getChromiumLaunchOptions());

function writeSample(fileName: string, bytes: Uint8Array): Promise<void> {
  return writeFile(new URL(`../${fileName}`, import.meta.url), bytes);
}

function getSourceUrl(fileName: string): string {
  return new URL(fileName, import.meta.url).href;
}

async function createPhoto(): Promise<Uint8Array> {
  const page = await browser.newPage({ viewport: PHOTO_SIZE });
  await page.goto(getSourceUrl("Lighthouse.svg"));
  return page.screenshot({ type: "jpeg", quality: 92 });
}

async function printHtml(name: string): Promise<Uint8Array> {
  const page = await browser.newPage();
  await page.goto(getSourceUrl(`${name}.html`));
  return page.pdf({
    preferCSSPageSize: true,
    printBackground: true,
    outline: true,
    tagged: true,
  });
}

async function createScan(): Promise<Uint8Array> {
  const page = await browser.newPage({
    viewport: A4_CSS_SIZE,
    deviceScaleFactor: 2.5,
  });
  await page.goto(getSourceUrl("Invoice.html"));
  await page.addStyleTag({
    content: "body { padding: 18mm; rotate: 0.8deg; background: #f6f1e4 }",
  });
  const document = await PDFDocument.create();
  const image = await document.embedJpg(
    new Uint8Array(await page.screenshot({ type: "jpeg", quality: 92 })),
  );
  const pdfPage = document.addPage(PageSizes.A4);
  pdfPage.drawImage(image, pdfPage.getSize());
  return document.save();
}

async function createFillableForm(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A4);
  const form = document.getForm();
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  const widget = {
    x: 170,
    width: 370,
    height: 28,
    borderWidth: 0.8,
    borderColor: rgb(0.58, 0.64, 0.72),
  };
  const toggle = { ...widget, width: 20, height: 20 };
  const drawLabel = (text: string, y: number, x = 52): void =>
    page.drawText(text, { x, y: y + 7, size: 13 });

  page.drawRectangle({
    x: 0,
    y: 732,
    width: 596,
    height: 110,
    color: rgb(0.11, 0.31, 0.85),
  });
  page.drawText("Sailing club membership", {
    x: 52,
    y: 774,
    size: 28,
    font,
    color: rgb(1, 1, 1),
  });
  ["Full name", "Email", "Phone"].forEach((name, index) => {
    const y = 670 - 48 * index;
    drawLabel(name, y);
    form.createTextField(name).addToPage(page, { ...widget, y });
    form.getTextField(name).setFontSize(13);
  });
  form.getTextField("Full name").enableRequired();

  drawLabel("Membership", 526);
  const membership = form.createDropdown("Membership");
  membership.addOptions(["Adult", "Family", "Student"]);
  membership.addToPage(page, { ...widget, y: 526 });
  membership.setFontSize(13);

  drawLabel("Can you swim?", 480);
  const canSwim = form.createRadioGroup("Can you swim?");
  ["Yes", "No"].forEach((answer, index) => {
    const x = widget.x + 90 * index;
    canSwim.addOptionToPage(answer, page, { ...toggle, x, y: 482 });
    drawLabel(answer, 480, x + 28);
  });

  drawLabel("Newsletter", 436);
  form.createCheckBox("Newsletter").addToPage(page, { ...toggle, y: 438 });
  return document.save();
}

await writeSample("Lighthouse.jpg", await createPhoto());
for (const name of HTML_SAMPLES)
  await writeSample(`${name}.pdf`, await printHtml(name));
await writeSample("Scanned invoice.pdf", await createScan());
await writeSample("Membership form.pdf", await createFillableForm());
await browser.close();
