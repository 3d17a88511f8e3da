declare module '*.pmtiles' {
  /** Metro's handle of the bundled file. */
  const assetModule: number;
  export default assetModule;
}
