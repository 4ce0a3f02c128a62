/** Resolves with null if the web view refuses. `fetch` does not support file:// URLs. */
export function loadFileUrl(url: string): Promise<ArrayBuffer | null> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open("GET", url);
    request.responseType = "arraybuffer";
    request.onloadend = () => resolve(request.response as ArrayBuffer | null);
    request.send();
  });
}
