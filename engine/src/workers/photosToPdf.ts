import { cameraTool } from "@sheaf/common/tools/toPdf/cameraTool";
import { photoTools } from "@sheaf/common/tools/toPdf/photoTools";
import { writePhotoPages } from "../operations/toPdf/photos/photosToPdf";
import {
  convertCameraPhotos,
  scanQueries,
} from "../operations/toPdf/photos/scanPhoto";
import { bindOperation } from "../worker/bindings";
import { serveWorker } from "../worker/serveWorker";

serveWorker(
  Object.assign(
    { ...scanQueries, ...bindOperation(cameraTool, convertCameraPhotos) },
    ...photoTools.map((tool) => bindOperation(tool, writePhotoPages)),
  ),
);
