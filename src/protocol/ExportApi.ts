// SKELETON
export interface ExportApi {}
export interface ExportEvents {}
