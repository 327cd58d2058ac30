import { z } from 'zod';

export const ROOM_TYPES = ['bathroom', 'kitchen', 'living_room', 'terrace', 'other'] as const;
export const roomTypeSchema = z.enum(ROOM_TYPES);
export type RoomType = z.infer<typeof roomTypeSchema>;

export const ROOM_SIZE_LIMITS = {
  lengthM: { min: 0.5, max: 30 },
  widthM: { min: 0.5, max: 30 },
  heightM: { min: 1, max: 8 },
} as const;

export const roomSizeSchema = z.object({
  lengthM: z.number().min(ROOM_SIZE_LIMITS.lengthM.min).max(ROOM_SIZE_LIMITS.lengthM.max),
  widthM: z.number().min(ROOM_SIZE_LIMITS.widthM.min).max(ROOM_SIZE_LIMITS.widthM.max),
  heightM: z.number().min(ROOM_SIZE_LIMITS.heightM.min).max(ROOM_SIZE_LIMITS.heightM.max),
});
export type RoomSize = z.infer<typeof roomSizeSchema>;

export interface Room {
  roomType: RoomType;
  roomSize: RoomSize;
}

export const TYPICAL_ROOM_SIZES: Record<RoomType, RoomSize> = {
  bathroom: { lengthM: 3, widthM: 2, heightM: 2.5 },
  kitchen: { lengthM: 3.6, widthM: 2.8, heightM: 2.5 },
  living_room: { lengthM: 5, widthM: 4, heightM: 2.5 },
  terrace: { lengthM: 4, widthM: 3.5, heightM: 2.5 },
  other: { lengthM: 4, widthM: 3, heightM: 2.5 },
};

export const surfaceSchema = z.enum([
  'floor',
  'ceiling',
  'walls',
  'feature_wall',
  'shower_walls',
  'splashback',
  'cabinet_fronts',
  'worktop',
]);
export type Surface = z.infer<typeof surfaceSchema>;

/** A door is 1.6 m² and a window 1.5 m². */
const OPENING_AREAS_M2: Record<RoomType, number> = {
  bathroom: 1.6,
  kitchen: 3.1,
  living_room: 4.6,
  terrace: 0,
  other: 3.1,
};
const SHOWER_WALL_LENGTH_M = 2.4;
const SHOWER_WALL_HEIGHT_M = 2.5;
const SPLASHBACK_HEIGHT_M = 0.6;
const WORKTOP_DEPTH_M = 0.6;
const CABINET_FRONT_HEIGHT_M = 1.4;

export interface SurfaceGeometry {
  /** Horizontal extent; strips are laid side by side along it. */
  spanM: number;
  /** Extent perpendicular to `spanM`; the length of one strip. */
  depthM: number;
  areaM2: number;
  /** Perimeter of a floor or ceiling, or the horizontal run of any other surface. */
  edgeM: number;
}

function createRectangle(spanM: number, depthM: number): SurfaceGeometry {
  return { spanM, depthM, areaM2: spanM * depthM, edgeM: spanM };
}

export function measureSurface(surface: Surface, { roomType, roomSize }: Room): SurfaceGeometry {
  const { lengthM, widthM, heightM } = roomSize;
  const perimeterM = 2 * (lengthM + widthM);
  switch (surface) {
    case 'floor':
    case 'ceiling':
      return { ...createRectangle(lengthM, widthM), edgeM: perimeterM };
    case 'walls': {
      const walls = createRectangle(perimeterM, heightM);
      // Typical openings would exceed the wall area of a very small room.
      const openingAreaM2 = Math.min(OPENING_AREAS_M2[roomType], walls.areaM2 / 2);
      return { ...walls, areaM2: walls.areaM2 - openingAreaM2 };
    }
    case 'feature_wall':
      return createRectangle(widthM, heightM);
    case 'shower_walls':
      return createRectangle(SHOWER_WALL_LENGTH_M, Math.min(heightM, SHOWER_WALL_HEIGHT_M));
    case 'splashback':
      return createRectangle(lengthM, SPLASHBACK_HEIGHT_M);
    case 'cabinet_fronts':
      return createRectangle(lengthM, CABINET_FRONT_HEIGHT_M);
    case 'worktop':
      return createRectangle(lengthM, WORKTOP_DEPTH_M);
  }
}
