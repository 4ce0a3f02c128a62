import { common } from "./common";
import { errors } from "./errors";
import { files } from "./files";
import { home } from "./home";
import { intake } from "./intake";
import { jobs } from "./jobs";
import { settings } from "./settings";
import { tool } from "./tool";
import { tools } from "./tools";

export const es = {
  common,
  errors,
  files,
  home,
  intake,
  jobs,
  settings,
  tool,
  tools,
};
