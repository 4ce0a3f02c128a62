import { openAsBlob } from "node:fs";
import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { PostFile } from "@sheaf/app/services/remote/createHttpServices";
import { UPLOAD_FIELD } from "@sheaf/common/remote/contract";

/** Stands in for the app's upload in Node, which has no XMLHttpRequest. */
export const postWithFetch: PostFile = async ({
  url,
  file,
  acceptedType,
  signal,
  output,
}) => {
  const body = new FormData();
  body.append(
    UPLOAD_FIELD,
    await openAsBlob(fileURLToPath(file.uri)),
    file.name,
  );
  const response = await fetch(url, {
    method: "POST",
    headers: { Accept: acceptedType },
    body,
    signal,
  });
  await writeFile(
    fileURLToPath(output.uri),
    new Uint8Array(await response.arrayBuffer()),
  );
  return response.status;
};
