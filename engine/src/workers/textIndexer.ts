import { indexPages, openDocument } from "../pdf/text/textIndexer";
import { serveWorker } from "../worker/serveWorker";

serveWorker({ openDocument, indexPages });
