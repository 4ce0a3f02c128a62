/** Returns "parsed", or the code of the ToolError that `parse` throws, or any other error's name. */
export function getOutcome(parse) {
  try {
    parse();
    return "parsed";
  } catch (error) {
    return error.name === "ToolError" ? error.code : error.name;
  }
}
