import { z } from 'zod';
import { measureSurface, surfaceSchema, type Room } from './rooms';

export const TAKEOFF_METHODS = ['area', 'edge', 'edge_less_door', 'per_room', 'strips'] as const;
export const AMOUNT_UNITS = ['m²', 'm', 'l', 'kg', 'g', 'pcs'] as const;

const surfaceUseSchema = z.object({
  surface: surfaceSchema,
  /** Fraction of the surface that is covered, in (0, 1]. */
  share: z.number(),
  /** `amountUnit` per m² (`area`), per m (`edge`, `edge_less_door`), per room or per piece (`strips`). */
  consumption: z.number(),
});
export type SurfaceUse = z.infer<typeof surfaceUseSchema>;

const stripLayoutSchema = z.object({
  spacingM: z.number(),
  pieceLengthM: z.number(),
  trimAllowanceM: z.number(),
  extraStripCount: z.int(),
});
type StripLayout = z.infer<typeof stripLayoutSchema>;

/** The inputs of a quantity take-off, apart from the room. */
export const takeoffSchema = z.object({
  method: z.enum(TAKEOFF_METHODS),
  uses: z.array(surfaceUseSchema),
  wastePercent: z.number(),
  amountUnit: z.enum(AMOUNT_UNITS),
  amountPerPack: z.number(),
  stripLayout: stripLayoutSchema.nullable(),
});
export type Takeoff = z.infer<typeof takeoffSchema>;

export interface TakeoffLine extends SurfaceUse {
  /** m², m, rooms or strips, depending on the method. */
  measure: number;
  amount: number;
}

export interface TakeoffResult {
  lines: TakeoffLine[];
  amountWithWaste: number;
  packCount: number;
}

const DOOR_WIDTH_M = 0.8;
/** Absorbs binary floating-point error: 25 * 1.1 / 2.5 evaluates to 11.000000000000002. */
const ROUNDING_TOLERANCE = 1e-9;

const roundUp = (value: number): number => Math.max(0, Math.ceil(value - ROUNDING_TOLERANCE));
const roundDown = (value: number): number => Math.floor(value + ROUNDING_TOLERANCE);

/** A strip takes whole pieces first; its remainder is cut from a piece shared with other strips. */
function countPieces(stripCount: number, stripLengthM: number, { pieceLengthM }: StripLayout): number {
  const wholePiecesPerStrip = roundDown(stripLengthM / pieceLengthM);
  const remainderM = stripLengthM - wholePiecesPerStrip * pieceLengthM;
  const cutPieceCount =
    remainderM > ROUNDING_TOLERANCE ? roundUp(stripCount / roundDown(pieceLengthM / remainderM)) : 0;
  return stripCount * wholePiecesPerStrip + cutPieceCount;
}

function calculateLine({ method, stripLayout }: Takeoff, use: SurfaceUse, room: Room): TakeoffLine {
  const { areaM2, edgeM, spanM, depthM } = measureSurface(use.surface, room);
  if (method === 'strips') {
    if (!stripLayout) throw new Error('takeoff.stripLayout is required for method "strips"');
    const stripCount = roundUp((spanM * use.share) / stripLayout.spacingM) + stripLayout.extraStripCount;
    const pieceCount = countPieces(stripCount, depthM + stripLayout.trimAllowanceM, stripLayout);
    return { ...use, measure: stripCount, amount: pieceCount * use.consumption };
  }
  const measure = {
    area: areaM2 * use.share,
    edge: edgeM * use.share,
    edge_less_door: Math.max(0, edgeM - DOOR_WIDTH_M) * use.share,
    per_room: 1,
  }[method];
  return { ...use, measure, amount: measure * use.consumption };
}

/** Sums all uses of a material, adds waste, and rounds up to whole packs once. */
export function calculateTakeoff(takeoff: Takeoff, room: Room): TakeoffResult {
  const uses = takeoff.method === 'per_room' ? takeoff.uses.slice(0, 1) : takeoff.uses;
  const lines = uses.map((use) => calculateLine(takeoff, use, room));
  const netAmount = lines.reduce((sum, line) => sum + line.amount, 0);
  const amountWithWaste = netAmount * (1 + takeoff.wastePercent / 100);
  const packCount = Math.max(1, roundUp(amountWithWaste / takeoff.amountPerPack));
  return { lines, amountWithWaste, packCount };
}
