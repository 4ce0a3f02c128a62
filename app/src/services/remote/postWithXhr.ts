import { UPLOAD_FIELD } from "@sheaf/common/remote/contract";
import type { FileStorage } from "../files/FileStorage";
import type { FilePart, Upload } from "./createHttpServices";

const WRITE_CHUNK_BYTES = 1024 * 1024;
// Longer than any caller waits. By default iOS fails a request that is idle for 60 seconds.
const NATIVE_TIMEOUT_MS = 600_000;

function sendForm(
  { url, acceptedType, signal, output }: Upload,
  form: FormData,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectRequest = (): void =>
      reject(new Error("request failed or was aborted"));
    if (signal.aborted) return rejectRequest();
    request.open("POST", url);
    request.setRequestHeader("Accept", acceptedType);
    request.responseType = "blob";
    request.timeout = NATIVE_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) =>
      output.onUploadProgress(loaded, total);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = request.ontimeout = rejectRequest;
    signal.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onloadend = () =>
      reader.error
        ? reject(reader.error)
        : resolve(String(reader.result).replace(/^.*?base64,/, ""));
    reader.readAsDataURL(blob);
  });
}

/**
 * XMLHttpRequest keeps both bodies in native code and reports upload progress.
 * expo-file-system's upload would decode the PDF in the response as text.
 */
export async function postWithXhr(
  files: FileStorage,
  upload: Upload,
  part: FilePart | File = upload.file,
): Promise<number> {
  const form = new FormData();
  form.append(UPLOAD_FIELD, part as File);
  const request = await sendForm(upload, form);
  const body = request.response as Blob;
  for (let position = 0; position < body.size; position += WRITE_CHUNK_BYTES) {
    await files.appendBase64(
      upload.output.uri,
      await readBase64(body.slice(position, position + WRITE_CHUNK_BYTES)),
    );
  }
  return request.status;
}
