import { setEntries } from "../../../tests/support/createLinkedPdf";
import {
  createFormPdf,
  createStrings,
  FLAGS,
} from "../../../tests/support/forms";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Fill forms", async ({ app, captureState }) => {
  await app.openDocument("fill-forms", SAMPLES.form);
  await captureState("fill-forms");
  await app.canvas.tapAt({ x: 300, y: 301 });
  await captureState("fill-forms-options");
  await app.dismissOverlay();
  await app.tapControl("forms.previous");
  await captureState("fill-forms-field");
  await app.tapControl("common.done");
  await app.tapControl("forms.lock", "switch");
  await app.waitForText("forms.locked");
  await captureState("fill-forms-locked");
});

scene("Searchable options", async ({ app, captureState }) => {
  const berths = Array.from({ length: 40 }, (_, index) => `Berth ${index + 1}`);
  const bytes = await createFormPdf((builder) =>
    builder.addField("Mooring", {
      FT: "Ch",
      Ff: FLAGS.combo,
      Opt: createStrings(berths),
    }),
  );
  await app.openDocument("fill-forms", { name: "Mooring.pdf", bytes });
  await app.canvas.tapAt({ x: 240, y: 107 });
  await app.getControl("forms.search", "searchbox").waitFor();
  await captureState("fill-forms-search");
  await app.fillField("forms.search", "xylophone");
  await app.waitForText("forms.noOptions");
  await captureState("fill-forms-search-no-match");
});

scene("Kinds of field", async ({ app, captureState }) => {
  const Opt = createStrings(["Water", "Electricity", "Winter storage"]);
  const bytes = await createFormPdf((builder) => {
    builder.printLabel("Services", 72, 100);
    builder.addField("Services", {
      FT: "Ch",
      Ff: FLAGS.multiSelect | FLAGS.required,
      Opt,
    });
    builder.printLabel("Other", 72, 160);
    builder.addField(
      "Other",
      { FT: "Ch", Ff: FLAGS.combo | FLAGS.edit, Opt },
      { y: 160 },
    );
  });
  await app.openDocument("fill-forms", { name: "Services.pdf", bytes });
  await app.waitForText("forms.missing_one");
  await captureState("fill-forms-required");
  await app.canvas.tapAt({ x: 240, y: 107 });
  await app.phone.tapControl("Water", "checkbox");
  await captureState("fill-forms-multiple-choice");
  await app.dismissOverlay();
  await app.canvas.tapAt({ x: 240, y: 165 });
  await app.fillField("forms.searchOrType", "Crane");
  await captureState("fill-forms-custom-text");
});

scene("Forms without fields", async ({ app, captureState }) => {
  await app.dropLongTimers();
  await app.openDocument("fill-forms", SAMPLES.application);
  await app.waitForText("forms.noFields");
  await captureState("fill-forms-no-fields");
  await app.phone.restartApp();
  const bytes = await createFormPdf((builder, document) => {
    builder.printLabel("Please wait...", 72, 72);
    setEntries(builder.acroForm.dict, { XFA: [] });
    setEntries(document.catalog, { NeedsRendering: true });
  });
  const xfaFile = { name: "Tax return.pdf", bytes };
  await app.openTool("fill-forms", xfaFile);
  await app.waitForText("forms.openAnyway");
  await captureState("fill-forms-xfa");
  await app.phone.restartApp();
  await app.openTool("merge", SAMPLES.invoice, xfaFile);
  await app.runJob();
  await app.waitForText("pages.combine.dynamicFormTitle");
  await captureState("merge-xfa-result");
});
