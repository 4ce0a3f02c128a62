import type { ErrorStrings } from "../ErrorStrings";
import { assemblyErrors } from "./errors/assembly";
import { formErrors } from "./errors/forms";
import { generalErrors } from "./errors/general";
import { privacyErrors } from "./errors/privacy";
import { toPdfErrors } from "./errors/toPdf";
import { layoutErrors } from "./errors/layout";
import { utilityErrors } from "./errors/utilities";
import { fromPdfErrors } from "./errors/fromPdf";
import { imageErrors } from "./errors/images";

export const errors = {
  ...generalErrors,
  ...layoutErrors,
  ...assemblyErrors,
  ...formErrors,
  ...privacyErrors,
  ...toPdfErrors,
  ...fromPdfErrors,
  ...imageErrors,
  ...utilityErrors,
} satisfies ErrorStrings;
