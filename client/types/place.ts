export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Place {
  coordinates: Coordinates;
  /** An IANA zone, such as "Europe/Lisbon". */
  timeZone: string;
}
