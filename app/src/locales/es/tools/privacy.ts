import type { ToolStringsById } from "../../ToolStrings";

export const privacyTools: ToolStringsById = {
  compress: {
    shortName: "Comprimir",
    name: "Comprimir PDF",
    hint: "Reduce un PDF para enviarlo o subirlo",
    keywords:
      "reducir tamaño, achicar, más pequeño, pesa mucho, demasiado grande, límite de subida, correo, optimizar, kb, mb",
    progressLabel: "Comprimiendo imágenes",
    nameSuffix: "comprimido",
    fields: {
      level: {
        label: "¿Cuánto reducir?",
        choices: {
          light: "Ligera",
          recommended: "Recomendada",
          strong: "Fuerte",
          targetSize: "Ajustar a un tamaño",
        },
        descriptions: {
          light: "La mejor calidad, ideal para imprimir",
          recommended: "Nítido en pantalla y mucho más pequeño",
          strong: "El menor tamaño, con menos nitidez",
          targetSize: "No supera un límite, como 200\u00a0KB",
        },
      },
      targetBytes: { label: "Tamaño máximo" },
    },
  },
  redact: {
    shortName: "Censurar",
    name: "Censurar PDF",
    hint: "Tacha datos privados para siempre",
    keywords:
      "tachar, ocultar texto, quitar nombres, anonimizar, confidencial, datos personales, privado, borrar, redactar",
    progressLabel: "Eliminando lo marcado",
    nameSuffix: "censurado",
  },
  "remove-hidden-data": {
    shortName: "Datos ocultos",
    name: "Quitar datos ocultos",
    hint: "Borra nombres, comentarios e historial antes de compartir",
    keywords:
      "limpiar, sanear, metadatos, autor, adjuntos, scripts, javascript, comentarios, versiones, anónimo, privacidad",
    progressLabel: "Quitando datos ocultos",
    nameSuffix: "limpio",
  },
  protect: {
    shortName: "Proteger",
    name: "Proteger PDF",
    hint: "Bloquea un PDF con una contraseña",
    keywords:
      "poner contraseña, clave, bloquear, cifrar, encriptar, seguro, aes, privado",
    progressLabel: "Cifrando",
    nameSuffix: "protegido",
    fields: {
      newPassword: {
        label: "Nueva contraseña",
        hint: "Cuanto más larga, más difícil de adivinar.",
      },
      repeatedPassword: { label: "Repite la contraseña" },
    },
  },
  unlock: {
    shortName: "Desbloquear",
    name: "Desbloquear PDF",
    hint: "Quita la contraseña de un PDF tuyo",
    keywords:
      "quitar contraseña, clave, descifrar, desproteger, abrir, restricciones, bloqueado",
    runLabel: "Es mío, desbloquéalo",
    progressLabel: "Quitando la contraseña",
    nameSuffix: "desbloqueado",
  },
  repair: {
    shortName: "Reparar",
    name: "Reparar PDF",
    hint: "Recupera las páginas de un PDF que no se abre",
    keywords:
      "arreglar, recuperar, restaurar, corrupto, dañado, roto, no abre, descarga incompleta",
    progressLabel: "Recuperando páginas",
    nameSuffix: "reparado",
  },
  "web-optimize": {
    shortName: "Para la web",
    name: "Optimizar para la web",
    hint: "Muestra la página 1 en línea sin esperar al resto",
    keywords:
      "linealizar, vista web rápida, sitio web, cargar más rápido, publicar",
    progressLabel: "Optimizando",
    nameSuffix: "web",
  },
};
