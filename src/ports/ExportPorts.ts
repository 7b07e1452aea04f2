// SKELETON
export interface ExportPorts {}
