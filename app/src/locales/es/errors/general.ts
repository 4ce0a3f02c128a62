export const generalErrors = {
  FILE_TOO_LARGE: {
    title: "Archivo demasiado grande",
    message: "Sheaf abre archivos de hasta 200 MB.",
  },
  FILE_EMPTY: {
    title: "Este archivo está vacío",
    message:
      "Puede que no haya terminado de descargarse. Descárgalo de nuevo o elige otro.",
  },
  FILE_UNREADABLE: {
    title: "No se puede leer el archivo",
    message:
      "Puede que se haya movido o que aún no esté descargado. Vuelve a elegirlo.",
  },
  WRONG_FILE_TYPE: {
    title: "Tipo de archivo incorrecto",
    message: "Esta herramienta no admite su formato. Elige otro archivo.",
  },
  CORRUPT_FILE: {
    title: "Este archivo está dañado",
    message: "Reparar PDF suele recuperar sus páginas.",
  },
  TOO_MANY_PAGES: {
    title: "Demasiadas páginas",
    message: "Sheaf admite hasta {{maximum, number}} páginas.",
  },
  PASSWORD_REQUIRED: {
    title: "Este archivo está protegido",
    message: "Vuelve a elegirlo y escribe su contraseña.",
  },
  WRONG_PASSWORD: {
    title: "Contraseña incorrecta",
    message: "Esa contraseña no es correcta. Inténtalo de nuevo.",
  },
  PERMISSION_DENIED: {
    title: "Sheaf necesita tu permiso",
    message:
      "El acceso a la cámara, las fotos o los archivos está desactivado. Permítelo en los ajustes del dispositivo.",
  },
  STORAGE_FULL: {
    title: "No hay espacio suficiente",
    message: "El dispositivo está lleno. Libera espacio e inténtalo de nuevo.",
  },
  WRITE_FAILED: {
    title: "No se pudo guardar",
    message: "No se pudo guardar el archivo ahí. Prueba con otra carpeta.",
  },
  UNKNOWN_TOOL: { message: "Esta herramienta no está disponible." },
  TOO_FEW_INPUTS: { message: "Elige al menos {{minimum}} archivos." },
  TOO_MANY_INPUTS: {
    title: "Demasiados archivos",
    message:
      "Esta herramienta admite hasta {{maximum}} archivos, así que este y los siguientes quedaron fuera.",
  },
  SIGNATURE_WOULD_BREAK: {
    title: "Este archivo tiene firma digital",
    message:
      "La firma no será válida en el archivo nuevo. El original no cambia.",
  },
  CANCELLED: { title: "Cancelado", message: "No se cambió nada." },
  ENGINE_UNAVAILABLE: {
    title: "Las herramientas no se cargaron",
    message:
      "Inténtalo de nuevo. Si sigue ocurriendo, actualiza WebView del sistema Android o, en un iPhone, excluye Sheaf del modo de aislamiento.",
  },
  ENGINE_CRASHED: {
    title: "La herramienta se detuvo",
    message: "Puede que falte memoria. Cierra otras apps e inténtalo de nuevo.",
  },
  INTERNAL_ERROR: {
    title: "Algo salió mal",
    message: "Sheaf no pudo terminar. Tus archivos no han cambiado.",
  },
  INVALID_OPTION: { message: "Escribe un valor válido." },
  VALUE_TOO_SMALL: { message: "Usa {{minimum, number}} o más." },
  VALUE_TOO_LARGE: { message: "Usa {{maximum, number}} o menos." },
  PAGE_RANGES_EMPTY: { message: "Escribe las páginas, como 1-3, 5, 8-" },
  PAGE_RANGES_MALFORMED: {
    message: "Usa números de página desde 1, como 1-3, 5, 8-",
  },
  PAGE_RANGE_REVERSED: {
    message: "Pon primero la página menor: {{endPage}}-{{startPage}}.",
  },
  PAGE_OUT_OF_RANGE: {
    message: "Este archivo solo tiene {{count, number}} páginas.",
    message_one: "Este archivo solo tiene una página.",
  },
  UNSUPPORTED_CHARACTERS: {
    title: "Hay caracteres que no se pueden escribir",
    message: "Sheaf no tiene fuente para {{characters}}. Quítalos o cámbialos.",
  },
};
