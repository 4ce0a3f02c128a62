export const about = {
  title: "About and licences",
  version: "Version {{version}}",
  privacyTitle: "Private by design",
  privacyMessage:
    "Sheaf has no account and no analytics. Tools run on this device, except those marked with a cloud, and a file is only sent after you agree.",
  licenses: "Open-source licences",
};
