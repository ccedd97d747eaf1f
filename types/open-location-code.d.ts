declare module 'open-location-code' {
  export class OpenLocationCode {
    encode(latitude: number, longitude: number, codeLength: number): string;
    /** Throws unless `code` is a valid full code. */
    decode(code: string): {latitudeCenter: number; longitudeCenter: number};
  }
}
