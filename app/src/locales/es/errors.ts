import type { ErrorStrings } from "../ErrorStrings";
import { assemblyErrors } from "./errors/assembly";
import { formErrors } from "./errors/forms";
import { generalErrors } from "./errors/general";
import { toPdfErrors } from "./errors/toPdf";

export const errors = {
  ...generalErrors,
  ...assemblyErrors,
  ...formErrors,
  ...toPdfErrors,
} satisfies ErrorStrings;
