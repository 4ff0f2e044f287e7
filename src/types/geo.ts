/** A place on the earth, in WGS 84 degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}
