// On the web, Metro resolves an imported asset to its URL.
declare module '*.wasm' {
  const url: string;
  export default url;
}
