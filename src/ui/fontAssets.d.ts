declare module '*.ttf' {
  /** Metro resolves an asset import to its ID in the asset registry. */
  const assetId: number;
  export default assetId;
}
