import { encodeClippedJpeg } from "../images/encodeCanvasJpeg";
import { encodeImage } from "../operations/compress/encodeImage";
import { serveWorker } from "../worker/serveWorker";

serveWorker({ encodeClippedJpeg, encodeImage });
