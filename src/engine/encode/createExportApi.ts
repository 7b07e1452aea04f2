import type { ExportApi } from '../../protocol/ExportApi';
import type { EngineContext } from '../EngineContext';

// SKELETON
export function createExportApi(_context: EngineContext): ExportApi {
  return {};
}
