import { about } from "./about";
import { common } from "./common";
import { compare } from "./compare";
import { editor } from "./editor";
import { errors } from "./errors";
import { files } from "./files";
import { forms } from "./forms";
import { home } from "./home";
import { images } from "./images";
import { intake } from "./intake";
import { jobs } from "./jobs";
import { layout } from "./layout";
import { pageCanvas } from "./pageCanvas";
import { pages } from "./pages";
import { privacy } from "./privacy";
import { settings } from "./settings";
import { signatures } from "./signatures";
import { tool } from "./tool";
import { tools } from "./tools";
import { viewer } from "./viewer";
import { toPdf } from "./toPdf";
import { units } from "./units";
import { utilities } from "./utilities";
import { fromPdf } from "./fromPdf";

export const en = {
  about,
  common,
  compare,
  editor,
  errors,
  files,
  forms,
  fromPdf,
  home,
  images,
  intake,
  jobs,
  layout,
  pageCanvas,
  pages,
  privacy,
  settings,
  signatures,
  tool,
  tools,
  viewer,
  toPdf,
  units,
  utilities,
};
