import { recognizeText } from "../ocr/recognizeText";
import { serveWorker } from "../worker/serveWorker";

serveWorker({ recognizeText });
