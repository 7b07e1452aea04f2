/** The device's own view of its connection. It sends no request. An unknown state counts as online. */
export interface Network {
  isOnline(): Promise<boolean>;
  /** Reports each change, and may repeat the current state. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
