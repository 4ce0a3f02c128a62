export const jobs = {
  steps: {
    reading: "Reading",
    uploading: "Sending the file",
    processing: "Working on it",
    writing: "Saving the result",
  },
  pagePosition: "Page {{current, number}} of {{total, number}}",
  filePosition: "File {{current}} of {{total}}",
  continueAnyway: "Continue anyway",
  useTool: "Use {{toolName}}",
  alreadyActive: "Another task is still open. Go back to finish it first.",
  goBack: "Go back",
  filesReady: "{{count, number}} files are ready",
  totalSize: "{{size}} in total",
};
