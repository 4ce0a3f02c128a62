export const ASSEMBLY_WORKER = "assembly";
