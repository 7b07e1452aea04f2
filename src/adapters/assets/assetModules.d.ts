// Metro resolves an imported asset to a module reference that expo-asset can load.
declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.m4a' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.mp3' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.gpx' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.txt' {
  const assetModule: number;
  export default assetModule;
}
