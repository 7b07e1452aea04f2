/** Hands a result to other apps. */
export interface Sharing {
  /** Opens the share sheet for an MP4 file, and resolves when it closes. */
  shareVideo(fileUri: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
