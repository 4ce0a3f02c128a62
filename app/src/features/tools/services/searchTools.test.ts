import { TOOL_IDS } from "@sheaf/common/tools/toolIds";
import { en } from "../../../locales/en";
import { es } from "../../../locales/es";
import { searchTools } from "./searchTools";

function findToolIds(query, locale = en) {
  return searchTools(query, TOOL_IDS, (toolId) => locale.tools[toolId]);
}

test.each([
  ["make smaller", "compress"],
  ["I want to make my file smaller", "compress"],
  ["combine", "merge"],
  ["comb", "merge"],
  ["sign", "sign"],
  ["scan", "camera-to-pdf"],
  ["remove password", "unlock"],
  ["delete pages", "remove-pages"],
  ["photos to pdf", "jpg-to-pdf"],
  ["word to pdf", "word-to-pdf"],
  ["pdf to word", "pdf-to-word"],
  ["read aloud", "listen"],
  ["black out", "redact"],
])("%j ranks %s first", (query, expectedToolId) => {
  expect(findToolIds(query)[0]).toBe(expectedToolId);
});

test.each([
  ["reducir tamaño", "compress"],
  ["combinar", "merge"],
  ["¿Cómo unir archivos?", "merge"],
  ["firmar", "sign"],
  ["escanear", "camera-to-pdf"],
  ["quitar contraseña", "unlock"],
  ["pdf a word", "pdf-to-word"],
  ["leer en voz alta", "listen"],
])("%j in Spanish ranks %s first", (query, expectedToolId) => {
  expect(findToolIds(query, es)[0]).toBe(expectedToolId);
});

test("accents and letter case are ignored", () => {
  expect(findToolIds("QUITAR CONTRASENA", es)[0]).toBe("unlock");
});

test.each([
  ["English", en],
  ["Spanish", es],
])("every suggested search in %s finds a tool", (_language, locale) => {
  expect(
    locale.home.suggestions.filter(
      (query) => findToolIds(query, locale).length === 0,
    ),
  ).toEqual([]);
});

test("a word that no tool has finds nothing", () => {
  expect(findToolIds("merge giraffes")).toEqual([]);
});
