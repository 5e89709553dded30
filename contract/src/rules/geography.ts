export interface Place {
  lat: number;
  lng: number;
}

/** A map's centre, and how many degrees of longitude it is wide. */
export interface MapFrame extends Place {
  span: number;
}

export const MAP_SIZE = { width: 640, height: 360 } as const;
export const MAP_SPANS = [8, 12, 18, 27, 40, 60, 90, 180, 360] as const;

const EARTH_RADIUS_KM = 6371;
/** The part of a map's width and height that pins may take, which leaves room for their names. */
const PIN_AREA = { x: 0.62, y: 0.8 };

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const northing = (lat: number): number => Math.asinh(Math.tan(radians(lat)));
const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;

export function distanceKm(from: Place, to: Place): number {
  const halfChord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(halfChord));
}

/** Nearest first. Without a position the order is left as it is. */
export function byDistance<T extends Place>(
  places: readonly T[],
  from: Place | null | undefined,
): T[] {
  return [...places].sort((a, b) => (from ? distanceKm(from, a) - distanceKm(from, b) : 0));
}

/** Map units per radian, on the Mercator projection. */
export function mapScale({ span }: MapFrame): number {
  return MAP_SIZE.width / radians(span);
}

export function pointOnMap(frame: MapFrame, place: Place): { x: number; y: number } {
  return {
    x: MAP_SIZE.width / 2 + mapScale(frame) * radians(place.lng - frame.lng),
    y: MAP_SIZE.height / 2 - mapScale(frame) * (northing(place.lat) - northing(frame.lat)),
  };
}

/** The closest frame that holds every place. Its centre is rounded, so that maps are shared. */
export function frameAround(places: readonly Place[]): MapFrame {
  const lat = Math.round(middle(places.map(place => place.lat)));
  const lng = Math.round(middle(places.map(place => place.lng)));
  const holdsAll = (span: number): boolean =>
    places.every(place => {
      const { x, y } = pointOnMap({ lat, lng, span }, place);
      return (
        Math.abs((2 * x) / MAP_SIZE.width - 1) < PIN_AREA.x &&
        Math.abs((2 * y) / MAP_SIZE.height - 1) < PIN_AREA.y
      );
    });
  return { lat, lng, span: MAP_SPANS.find(holdsAll) ?? 360 };
}
