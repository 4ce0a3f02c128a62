import type { privacy as english } from "../en/privacy";

export const privacy: typeof english = {
  sizeChange: { before: "{{size}} → ", saving: "−{{percent}}" },
  compress: {
    missedTitle: "No cabe en {{size}}",
    missedMessage:
      "Este archivo no baja de {{size}}. Quita algunas páginas o divídelo en partes.",
    unchangedTitle: "El archivo no se redujo",
    unchangedMessage:
      "Aquí tienes el original, sin cambios, para guardarlo o compartirlo.",
  },
  protect: {
    noticeTitle: "Guarda bien esta contraseña",
    noticeMessage: "Sheaf no la almacena y no puede abrir el archivo sin ella.",
  },
  unlock: {
    noticeTitle: "¿Este archivo es tuyo?",
    noticeMessage:
      "Desbloquéalo solo si es tuyo o su propietario te lo permite.",
  },
  success: {
    protect: {
      title: "Protegido con AES-256",
      message: "Envía la contraseña aparte del archivo.",
    },
    unlock: {
      title: "Contraseña eliminada",
      message: "Cualquiera que tenga esta copia puede abrirla.",
    },
    "web-optimize": {
      title: "Listo para la web",
      message:
        "El navegador puede mostrar la página 1 mientras descarga el resto.",
    },
  },
  repair: {
    recovered_one: "{{count, number}} página recuperada",
    recovered_other: "{{count, number}} páginas recuperadas",
    lost_one: "Al archivo le falta {{count, number}} página.",
    lost_other: "Al archivo le faltan {{count, number}} páginas.",
    incomplete_one:
      "{{count, number}} página perdió fuentes o imágenes y puede verse mal.",
    incomplete_other:
      "{{count, number}} páginas perdieron fuentes o imágenes y pueden verse mal.",
    check: "Comprueba que no falte ninguna antes de borrar el archivo dañado.",
  },
  hiddenData: {
    found: "Encontrado en este archivo",
    noneTitle: "No hay datos ocultos",
    noneMessage:
      "Este archivo no tiene propiedades, adjuntos, scripts, comentarios ni versiones anteriores.",
    removed: "Eliminado",
    nothingRemoved: "No se eliminó nada",
    kinds: {
      metadata: "Propiedades del documento",
      attachments_one: "{{count, number}} archivo adjunto",
      attachments_other: "{{count, number}} archivos adjuntos",
      scripts_one: "{{count, number}} script",
      scripts_other: "{{count, number}} scripts",
      comments_one: "{{count, number}} comentario o marca",
      comments_other: "{{count, number}} comentarios y marcas",
      revisions_one: "{{count, number}} versión anterior",
      revisions_other: "{{count, number}} versiones anteriores",
    },
    descriptions: {
      metadata: "Fechas, historial de edición y datos de las fotos",
      attachments: "Archivos guardados dentro del PDF",
      scripts: "Código que ejecuta el lector, como las sumas de un formulario",
      comments: "Notas, resaltados, dibujos y sellos",
      revisions: "Pueden contener texto borrado. Siempre se eliminan.",
    },
  },
  redact: {
    tabsLabel: "Cómo marcar",
    tabs: { find: "Buscar", draw: "Dibujar", pages: "Páginas" },
    searchField: "Nombre, número o frase",
    addTerm: "Añadir",
    emptyTitle: "¿Qué quieres ocultar?",
    emptyMessage:
      "Búscalo, dibuja un recuadro encima o elige páginas enteras. Se borra del archivo, no solo se tapa.",
    patterns: { email: "Correos", phone: "Teléfonos", card: "Tarjetas" },
    term: "«{{term}}»",
    removeSearch: "Quitar {{title}}",
    searching: "Buscando…",
    noMatches: "Sin coincidencias",
    matchCount_one: "{{count, number}} coincidencia",
    matchCount_other: "{{count, number}} coincidencias",
    unsearchedCount_one: "{{count, number}} página sin revisar",
    unsearchedCount_other: "{{count, number}} páginas sin revisar",
    shortPage: "p. {{page}}",
    showOnPage: "Ver en la página {{page}}",
    drawBoxes: "Dibujar recuadros",
    drawHint: "Tapa con un dedo, desplázate con dos.",
    reviewHint: "Toca una marca para quitarla.",
    boxRemoved: "Recuadro quitado",
    pagesHint: "Toca las páginas que quieres tachar enteras",
    run: "Censurar",
    runHidden: "Censurar copias ocultas",
    runCount_one: "Censurar {{count, number}} elemento",
    runCount_other: "Censurar {{count, number}} elementos",
    discard: {
      title: "¿Descartar tus marcas?",
      message: "Aún no se ha censurado nada.",
      confirm: "Descartar",
    },
    scans: {
      title_one: "La página {{pages}} es un escaneo o una imagen",
      title_other: "Las páginas {{pages}} son escaneos o imágenes",
      message:
        "Las palabras de una imagen no se encuentran hasta reconocerlas.",
      recognize: "Reconocer texto",
      progress: "Leyendo el escaneo {{page}} de {{pageCount}}…",
      doneTitle: "También se busca en los escaneos",
      doneMessage:
        "El reconocimiento puede omitir palabras: revisa esas páginas.",
    },
    removed_one: "{{count, number}} elemento eliminado",
    removed_other: "{{count, number}} elementos eliminados",
    verified: "Comprobado: no queda nada bajo los recuadros negros.",
    hiddenOnly: {
      title: "Copias ocultas eliminadas",
      message:
        "Estaban en las propiedades, los enlaces o los marcadores del archivo.",
    },
    unsearched: {
      title_one: "No se buscó del todo en la página {{pages}}",
      title_other: "No se buscó del todo en las páginas {{pages}}",
      message:
        "Tus palabras aún pueden verse en una imagen. Revísalo antes de compartir.",
    },
    rasterized: {
      title_one: "La página {{pages}} es ahora una imagen",
      title_other: "Las páginas {{pages}} son ahora imágenes",
      message:
        "Era la única forma segura. Su texto ya no se puede seleccionar.",
    },
    attachments: {
      title_one: "{{count, number}} archivo adjunto eliminado",
      title_other: "{{count, number}} archivos adjuntos eliminados",
      message: "Un adjunto podría contener lo que censuraste.",
    },
  },
};
