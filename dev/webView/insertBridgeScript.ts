/**
 * Returns the engine page with the bridge that a native web view would inject.
 * `transportScript` defines `sendFrame(frame)`, and passes the app's scripts to
 * `evaluateScript`. It precedes the page's Content-Security-Policy.
 */
export function insertBridgeScript(
  enginePage: string,
  transportScript: string,
): string {
  const bridgeScript = `<script>{
    const evaluateScript = (text) => {
      const script = Object.assign(document.createElement("script"), { text });
      document.head.append(script);
      script.remove();
    };
    ${transportScript}
    window.ReactNativeWebView = { postMessage: sendFrame };
  }</script>`;
  return enginePage.replace(
    "<head>",
    () => `<head><meta charset="utf-8">${bridgeScript}`,
  );
}
