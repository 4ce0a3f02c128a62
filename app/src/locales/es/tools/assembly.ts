import type { ToolStringsById } from "../../ToolStrings";

export const assemblyTools: ToolStringsById = {
  merge: {
    shortName: "Unir",
    name: "Unir PDF",
    hint: "Junta archivos en el orden que elijas",
    keywords: "combinar, juntar, fusionar, anexar, un solo archivo, concatenar",
    progressLabel: "Uniendo archivos",
    nameSuffix: "unido",
  },
  split: {
    shortName: "Dividir",
    name: "Dividir PDF",
    hint: "Separa un PDF en varios",
    keywords:
      "separar, partir, cortar, capítulos, partes, páginas sueltas, mitad",
    progressLabel: "Dividiendo",
    nameSuffix: "parte",
    fields: {
      mode: {
        label: "Dividir por",
        choices: {
          ranges: "Intervalos",
          everyN: "Cada N páginas",
          everyPage: "Cada página",
          size: "Tamaño",
          half: "Mitades",
          bookmarks: "Marcadores",
        },
      },
      partRanges: {
        label: "Páginas",
        placeholder: "1-3, 5, 8-",
        hint: "Cada intervalo será un archivo.",
      },
      pagesPerPart: { label: "Páginas por archivo" },
      maxPartBytes: { label: "Tamaño máximo por archivo" },
    },
  },
  organize: {
    shortName: "Organizar",
    name: "Organizar páginas",
    hint: "Ordena, gira, copia y elimina páginas",
    keywords:
      "reordenar, ordenar, mover páginas, duplicar, copiar, página en blanco",
    progressLabel: "Ordenando páginas",
    nameSuffix: "organizado",
  },
  "extract-pages": {
    shortName: "Extraer páginas",
    name: "Extraer páginas",
    hint: "Guarda las páginas que elijas en otro PDF",
    keywords:
      "elegir, seleccionar, conservar páginas, sacar, guardar una página, exportar",
    progressLabel: "Extrayendo páginas",
    nameSuffix: "extracto",
  },
  "remove-pages": {
    shortName: "Quitar páginas",
    name: "Quitar páginas",
    hint: "Elimina las páginas que no necesitas",
    keywords: "eliminar, borrar, suprimir, descartar, quitar una hoja",
    progressLabel: "Quitando páginas",
    nameSuffix: "páginas quitadas",
  },
  "add-pages": {
    shortName: "Añadir páginas",
    name: "Añadir páginas",
    hint: "Inserta páginas en blanco, fotos u otro PDF",
    keywords:
      "insertar, agregar, página en blanco, hoja vacía, añadir foto, portada",
    progressLabel: "Añadiendo páginas",
    nameSuffix: "páginas añadidas",
    fields: {
      blankPageCount: { label: "Páginas en blanco" },
      position: {
        label: "¿Dónde?",
        choices: { start: "Inicio", afterPage: "En medio", end: "Final" },
      },
      afterPage: { label: "Después de la página" },
    },
  },
  rotate: {
    shortName: "Girar",
    name: "Girar páginas",
    hint: "Corrige la orientación de las páginas",
    keywords:
      "rotar, voltear, de lado, al revés, horizontal, vertical, orientación",
    progressLabel: "Girando páginas",
    nameSuffix: "girado",
  },
  "reverse-pages": {
    shortName: "Invertir",
    name: "Invertir páginas",
    hint: "Pon la última página al principio",
    keywords:
      "orden inverso, al revés, de atrás adelante, escaneado en orden contrario",
    progressLabel: "Invirtiendo páginas",
    nameSuffix: "invertido",
  },
};
