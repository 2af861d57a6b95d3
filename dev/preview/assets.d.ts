/** Metro gives the address from which it serves the file. */
declare module '*.wasm' {
  const address: string;
  export default address;
}
