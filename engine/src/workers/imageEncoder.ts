import { encodeClippedJpeg } from "../images/encodeCanvasJpeg";
import { encodeImage } from "../operations/compress/encodeImage";
import { getPdfRuntime } from "../pdf/runtime";
import { serveWorker } from "../worker/serveWorker";

serveWorker({ encodeClippedJpeg, encodeImage }, getPdfRuntime);
