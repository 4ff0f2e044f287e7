declare module '*.png' {
  /** An asset's number under Metro, and its address under Vite. */
  const source: number | string;
  export default source;
}
