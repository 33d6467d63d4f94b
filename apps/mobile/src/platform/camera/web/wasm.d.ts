/** Metro turns the import of an asset into its address. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
