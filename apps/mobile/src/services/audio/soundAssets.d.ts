/** Metro resolves an audio file to an asset reference. */
declare module "*.wav" {
  const asset: number;
  export default asset;
}
