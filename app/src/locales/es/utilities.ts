import type { utilities as english } from "../en/utilities";

export const utilities: typeof english = {
  paste: "Pegar",
  emptyValue: "(vacío)",
  consent: {
    title: "Este archivo saldrá de tu dispositivo",
    message:
      "Se enviará a un servicio de conversión externo para convertirlo en PDF.",
    agree: "Acepto enviar este archivo",
    remember: "Recordar mi elección",
  },
  qr: { text: "Texto o enlace", preview: "Vista previa del código QR" },
  url: {
    address: "Dirección web",
    invalid:
      "No es una dirección web. Revisa si tiene espacios o un puerto incorrecto.",
    emptyTitle: "Analiza un enlace",
    emptyMessage:
      "Pega una dirección para ver su dominio, ruta y parámetros. Sheaf no la abre.",
    protocol: "Protocolo",
    username: "Usuario",
    host: "Host",
    port: "Puerto",
    defaultPort: "Puerto (predeterminado)",
    path: "Ruta",
    hash: "Fragmento",
    query: "Parámetros",
  },
  userAgent: {
    headline: "La vista web de este dispositivo",
    fullString: "Cadena del agente de usuario",
    browser: "Navegador",
    engine: "Motor",
    system: "Sistema operativo",
    device: "Dispositivo",
  },
  ip: {
    address: "Tu dirección IP pública",
    city: "Ciudad",
    country: "País",
    approximate:
      "La ubicación es la de tu proveedor, por lo que es aproximada.",
    unknownLocation: "No se conoce la ubicación de esta dirección.",
    attribution: "Geolocalización IP de DB-IP",
    refresh: "Actualizar",
  },
  dns: {
    domain: "Dominio",
    recordType: "Tipo de registro",
    lookUp: "Consultar",
    typeTitle: "Registros {{recordType}}",
    types: {
      A: "Las direcciones IPv4 a las que apunta un dominio.",
      AAAA: "Las direcciones IPv6 a las que apunta un dominio.",
      MX: "Los servidores que reciben el correo de un dominio.",
      TXT: "Notas de texto, como políticas de correo y pruebas de propiedad.",
      CNAME: "El nombre del que este es un alias.",
      NS: "Los servidores de nombres de un dominio.",
    },
    emptyTitle: "No se encontraron registros",
    emptyMessage: "Revisa el nombre o prueba con otro tipo de registro.",
    recordCount_one: "{{count}} registro",
    recordCount_other: "{{count}} registros",
    ttl: "TTL {{ttl}} s",
  },
};
