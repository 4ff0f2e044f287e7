declare module '@env' {
  export const MAPBOX_PUBLIC_TOKEN: string | undefined;
}
