/** Where the browser preview reaches the stand-ins that need Node. */
export const SYSTEM_ROUTES = {
  print: "/system/print",
  convertImage: "/system/convert-image",
};
