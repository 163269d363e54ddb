declare module '*.tflite' {
  /** The file's id in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
