export { deflateQuickly } from "../../bytes/zlib";
