import type { ErrorStrings } from "../ErrorStrings";
import { assemblyErrors } from "./errors/assembly";
import { generalErrors } from "./errors/general";
import { toPdfErrors } from "./errors/toPdf";

export const errors = {
  ...generalErrors,
  ...assemblyErrors,
  ...toPdfErrors,
} satisfies ErrorStrings;
