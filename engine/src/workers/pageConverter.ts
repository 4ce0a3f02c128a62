import {
  openDocument,
  runPageTask,
} from "../operations/fromPdf/pages/pageTasks";
import { serveWorker } from "../worker/serveWorker";

serveWorker({ openDocument, runPageTask });
