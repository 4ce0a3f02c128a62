import type { ToolStringsById } from "../../ToolStrings";

export const editorTools: ToolStringsById = {
  edit: {
    shortName: "Editar",
    name: "Editar PDF",
    hint: "Escribe, dibuja, resalta y corrige errores",
    keywords:
      "añadir texto, escribir, anotar, subrayar, corrector, borrar, corregir, cambiar texto, marcar casilla, añadir imagen, dibujar",
    progressLabel: "Guardando los cambios",
    nameSuffix: "editado",
  },
  sign: {
    shortName: "Firmar",
    name: "Firmar PDF",
    hint: "Dibuja, escribe o sube tu firma",
    keywords: "firma, rúbrica, iniciales, fecha, contrato",
    progressLabel: "Añadiendo la firma",
    nameSuffix: "firmado",
  },
  "fill-forms": {
    shortName: "Rellenar",
    name: "Rellenar formularios",
    hint: "Completa un formulario campo a campo",
    keywords: "llenar, completar, solicitud, impreso, campos, casillas",
    progressLabel: "Rellenando el formulario",
    nameSuffix: "rellenado",
  },
};
