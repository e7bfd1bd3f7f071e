/** Imported on the web only, where an asset is its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
