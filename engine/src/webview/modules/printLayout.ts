export { layoutSvg } from "../print/layoutSvg";
export { paginateTable } from "../print/paginateTable";
export { sanitizeHtml } from "../print/sanitizeHtml";
