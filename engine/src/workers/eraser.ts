import { eraseExcerpt } from "../pdf/removal/eraseExcerpt";
import { serveWorker } from "../worker/serveWorker";

serveWorker({ eraseExcerpt });
