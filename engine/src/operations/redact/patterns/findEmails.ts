import { combineFinders, createFinder } from "./finders";
import { findWrappedEmails } from "./findWrappedEmails";

/** A full stop at a line's end usually ends a sentence, so the text before it must be a value by itself. */
const PART_BEFORE_WRAP = /(?<=^|[\n<(]|: )(?:\p{Ll}[\p{Ll}\d]{0,30}\.){1,3}\n/u;
// Each pattern starts only at the start of a run, which keeps its time linear.
const LOCAL_PART =
  /(?<![\p{L}\p{N}_%+])[\p{L}\p{N}_%+](?:[\p{L}\p{N}._%+'-]|[_+-]\n|\n(?=[._]\p{L})){0,63}/u;
const EMAILS = [
  /@\n?(?:(?:[\p{L}\p{N}]|-\n?){1,63}\.){1,8}\p{L}{2,24}/u,
  // A narrow table cell wraps a domain at any character.
  /\n?@[\p{L}\p{N}-]{1,63}(?:\n[\p{L}\p{N}-]{0,63})?(?:(?:\.[\p{L}\p{N}-]{1,63}){0,7}\.\p{L}{2,24}|\.\p{L}?\n\p{Ll}{1,24})/u,
].map(
  (domain) =>
    new RegExp(
      `(?:${PART_BEFORE_WRAP.source})?${LOCAL_PART.source}${domain.source}`,
      "gu",
    ),
);

export const findEmails = combineFinders(
  /@/,
  ...EMAILS.map((pattern) => createFinder(pattern)),
  (text, getPageText) =>
    getPageText ? findWrappedEmails({ ...getPageText(), text }) : [],
);
