import {
  createHttpServices,
  type PostFile,
} from "@sheaf/app/services/remote/createHttpServices";
import type { RemoteServices } from "@sheaf/app/services/remote/RemoteServices";
import type { Services } from "@sheaf/app/services/Services";
import { createFakeRemoteServices } from "./createFakeRemoteServices";

/** `server` is the real server's URL. Any other value, or none, is the fakes' failure mode. */
export function selectRemoteServices(
  server: string | undefined,
  { files, checkConnection }: Pick<Services, "files" | "checkConnection">,
  postFile: PostFile,
): RemoteServices {
  if (server?.startsWith("http"))
    return createHttpServices(server, files, postFile);
  return createFakeRemoteServices(files, async () =>
    (await checkConnection()) ? server : "offline",
  );
}
