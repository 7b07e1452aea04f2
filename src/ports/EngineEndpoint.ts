/** The app's side of one engine page. The host (a WebView, an iframe or a headless browser) drives it. */
export interface EngineEndpoint {
  /** Called before the page loads. `postMessage` delivers a string to the page. */
  attach(postMessage: (text: string) => void): void;
  receiveMessage(text: string): void;
  /** Called when the page is unmounted or its process dies. After a death the host mounts and attaches a new page. */
  detach(): void;
}

/** The props of the component that an entry point hands in to host an engine page. It fills its parent. */
export interface EngineHostProps {
  readonly endpoint: EngineEndpoint;
}
