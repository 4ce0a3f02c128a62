import type { ErrorStrings } from "../ErrorStrings";
import { assemblyErrors } from "./errors/assembly";
import { formErrors } from "./errors/forms";
import { generalErrors } from "./errors/general";
import { toPdfErrors } from "./errors/toPdf";
import { layoutErrors } from "./errors/layout";

export const errors = {
  ...generalErrors,
  ...layoutErrors,
  ...assemblyErrors,
  ...formErrors,
  ...toPdfErrors,
} satisfies ErrorStrings;
