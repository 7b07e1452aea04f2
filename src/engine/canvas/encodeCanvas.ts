const JPEG_QUALITY = 0.92;

/** The canvas as a base64 image file. */
export function encodeCanvas(canvas: HTMLCanvasElement, mimeType: 'image/jpeg' | 'image/png'): string {
  const dataUrl = canvas.toDataURL(mimeType, JPEG_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
