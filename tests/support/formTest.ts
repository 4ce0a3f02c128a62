import { test as base } from "./engineTest";
import { createFillOptions, createFormPdf } from "./forms";

export { expect } from "./engineTest";

export const test = base.extend({
  /** Fills the form that `build` creates, and resolves with the saved bytes. */
  fillForm: ({ runTool }, use) =>
    use(async (build, values, options) => {
      const input = await createFormPdf(build);
      const result = await runTool(
        "fill-forms",
        [input],
        createFillOptions(values, options),
      );
      return result.bytes;
    }),
});
