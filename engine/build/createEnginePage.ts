// No directive has a network source, so the engine cannot upload a file.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  "style-src 'unsafe-inline'",
  "worker-src blob:",
  "img-src blob: data:",
  "font-src blob: data:",
  "connect-src blob: data: file:",
  "form-action 'none'",
].join("; ");

export function createEnginePage(script: string): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
</head>
<body><script>${script}</script></body>
</html>
`;
}
