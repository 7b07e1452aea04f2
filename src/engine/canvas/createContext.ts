export function createContext(widthPx: number, heightPx: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.ceil(widthPx));
  canvas.height = Math.max(1, Math.ceil(heightPx));
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`no 2D context for a canvas of ${canvas.width}x${canvas.height} px`);
  return context;
}

/** WebKit limits the total memory of canvases and frees it late, unless a canvas is emptied. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.width = 0;
  canvas.height = 0;
}
