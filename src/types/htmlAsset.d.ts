declare module '*.html' {
  /** Metro's reference to the bundled asset. */
  const assetModule: number;
  export default assetModule;
}
