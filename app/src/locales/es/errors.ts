import type { ErrorStrings } from "../ErrorStrings";
import { generalErrors } from "./errors/general";
import { toPdfErrors } from "./errors/toPdf";

export const errors = {
  ...generalErrors,
  ...toPdfErrors,
} satisfies ErrorStrings;
