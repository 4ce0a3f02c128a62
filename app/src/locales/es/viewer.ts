import type { viewer as english } from "../en/viewer";

export const viewer: typeof english = {
  page: "Página {{page}}",
  backToPage: "Volver a la pág. {{page}}",
  contents: "Contenido",
  bookmarks: "Marcadores",
  pages: "Páginas",
  moreActions: "Más acciones",
  edit: "Editar",
  sign: "Firmar",
  tools: "Más",
  selectPage: "Seleccionar todo",
  goToPage: {
    title: "Ir a la página",
    field: "Número de página",
    range: "1–{{pageCount}}",
    error: "Escribe un número del 1 al {{pageCount}}.",
    confirm: "Ir",
  },
  link: {
    title: "¿Abrir este enlace?",
    message:
      "Se abre fuera de Sheaf. Continúa solo si confías en la dirección.",
    failed: "Ninguna app de este dispositivo abre este enlace.",
  },
  search: {
    title: "Buscar",
    field: "Buscar en el PDF",
    searching: "Buscando…",
    noResults: "Sin resultados",
    failed: "La búsqueda se detuvo",
    position: "{{position, number}} de {{total, number}}",
    cappedPosition: "{{position, number}} de {{total, number}}+",
    previous: "Resultado anterior",
    next: "Resultado siguiente",
    allResults: "Ver todos los resultados",
    resultCount_one: "{{count, number}} resultado",
    resultCount_other: "{{count, number}} resultados",
  },
  listen: {
    title: "Escuchar",
    page: "Pág. {{page}}",
    play: "Reproducir",
    pause: "Pausar",
    previous: "Frase anterior",
    next: "Frase siguiente",
    stop: "Dejar de escuchar",
    skipPage: "Saltar",
    speed: "Velocidad",
    rate: "{{rate, number(minimumFractionDigits: 1)}}×",
    finished: "Fin",
    failed:
      "La lectura se detuvo. Comprueba que haya una voz en los ajustes de texto a voz del dispositivo y toca Reproducir.",
  },
  ocr: {
    action: "Reconocer texto",
    fileTitle: "Aún no hay texto que buscar",
    pageTitle: "Esta página es una imagen, sin texto.",
    numberedPageTitle: "La página {{page}} no tiene texto",
    searchMessage:
      "Este PDF parece escaneado. Reconoce su texto para buscarlo y copiarlo.",
    listenMessage: "Parece escaneada. Reconoce su texto para escucharla.",
  },
  ocrResult: {
    recognized_one: "Ya puedes buscar en {{count, number}} página",
    recognized_other: "Ya puedes buscar en {{count, number}} páginas",
    wordCount_one: "{{count, number}} palabra reconocida",
    wordCount_other: "{{count, number}} palabras reconocidas",
    skipped_one: "{{count, number}} página no necesitaba OCR",
    skipped_other: "{{count, number}} páginas no necesitaban OCR",
    unneeded: {
      title: "Este PDF ya tiene texto",
      message: "Ya puedes buscar en estas páginas, así que no se añadió nada.",
    },
    nothingFound: {
      title: "No se reconoció ningún texto",
      message:
        "Sheaf lee texto impreso en español, inglés, francés, alemán y portugués. Prueba con un escaneo más nítido y bien iluminado.",
    },
    checkTitle: "Revisa esta página",
    checkMessage:
      "Algunas palabras eran difíciles de leer y puede que la búsqueda no las encuentre.",
  },
};
