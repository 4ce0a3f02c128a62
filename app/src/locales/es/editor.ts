import type { editor as english } from "../en/editor";

export const editor: typeof english = {
  undo: "Deshacer",
  redo: "Rehacer",
  save: "Guardar",
  color: "Color",
  tools: {
    text: { name: "Texto", hint: "Toca para escribir o para cambiar un texto" },
    image: { name: "Imagen", hint: "Elige una imagen para la página" },
    pen: { name: "Lápiz", hint: "Dibuja con un dedo, desplázate con dos" },
    highlight: {
      name: "Resaltar",
      hint: "Resalta con un dedo, desplázate con dos",
    },
    whiteout: {
      name: "Borrar",
      hint: "Traza un recuadro para borrar lo que cubre",
    },
    check: { name: "Marcar", hint: "Toca una casilla para marcarla" },
    sign: { name: "Firmar", hint: "Toca donde quieras firmar" },
  },
  objects: {
    text: "Texto: {{text}}",
    image: "Imagen",
    ink: "Dibujo",
    highlight: "Resaltado",
    whiteout: "Zona borrada",
    check: "Marca",
    signature: "Firma",
  },
  menu: {
    editText: "Editar texto",
    addText: "Añadir texto",
    duplicate: "Duplicar",
    bringForward: "Traer al frente",
    delete: "Eliminar",
  },
  text: {
    input: "Texto en la página",
    nextBlank: "Siguiente",
    font: "Fuente",
    fonts: { sans: "Sans", serif: "Serif", mono: "Mono" },
    smaller: "Reducir el texto",
    larger: "Ampliar el texto",
    bold: "Negrita",
    italic: "Cursiva",
    alignments: {
      left: "Alineación: izquierda",
      center: "Alineación: centro",
      right: "Alineación: derecha",
    },
    missingCharacters: "Estos caracteres no se pueden guardar: {{characters}}",
  },
  image: {
    photos: "Fotos",
    documents: "Archivos",
    camera: "Cámara",
    opacity: "Opacidad",
  },
  pen: {
    width: "Grosor de línea",
    shape: "Formas",
    shapes: {
      freehand: "A mano alzada",
      line: "Línea",
      arrow: "Flecha",
      rectangle: "Rectángulo",
      ellipse: "Elipse",
    },
    eraser: "Goma",
    eraserHint: "Desliza sobre un trazo para borrarlo",
  },
  highlight: {
    highlight: "Rotulador",
    underline: "Subrayado",
    strikeout: "Tachado",
  },
  whiteout: { matchPaper: "Color del papel", white: "Blanco" },
  check: { tick: "Visto", cross: "Cruz", dot: "Punto" },
  close: {
    title: "¿Conservar los cambios?",
    message:
      "Aún no están guardados en un PDF. Con un borrador podrás continuar después desde Archivos.",
    keepDraft: "Guardar borrador",
    discard: "Descartar",
  },
  signedFile: {
    title: "Este PDF tiene una firma digital",
    message:
      "Si borras o cambias su texto, la firma dejará de ser válida en la copia guardada. Todo lo demás que añadas la conserva.",
    confirm: "Editar igualmente",
  },
  draft: {
    editCount_one: "{{count}} cambio sin guardar",
    editCount_other: "{{count}} cambios sin guardar",
    continue: "Continuar",
    discarded: "Borrador descartado",
  },
};
