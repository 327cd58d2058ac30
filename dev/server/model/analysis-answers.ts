import sharp from 'sharp';
import { getVerdict, type AnswerBuilder } from './behaviour';
import { getPicturePath, getSampleMaterials, SAMPLE_ROOMS, type SampleRoom } from './sample-rooms';

const SAMPLE_NOTE = 'Sample list: no vision model is connected.';
const LEVELS_PER_CHANNEL = 16;

const SAMPLE_LOOKS: Record<SampleRoom, { title: string; description: string }> = {
  bathroom: {
    title: 'Green tiled bathroom with oak',
    description:
      'Glossy green tiles, warm oak and brass make this look. The mirror and shelves are an easy start.',
  },
  kitchen: {
    title: 'Forest green kitchen',
    description:
      'Deep green fronts glow against ivory tiles and oak. Painting your own fronts gets you most of the way.',
  },
  living_room: {
    title: 'Sand and olive living room',
    description:
      'Soft limewash, an oak floor and earthy fabrics keep it calm. Start with the walls: they take a weekend.',
  },
  terrace: {
    title: 'Timber terrace with a pergola',
    description:
      'A wooden deck and a slatted screen turn it into an outdoor room. Plants and lights are the quickest win.',
  },
};

/** Returns each colour bin's share of the pixels. Greys are left out, and with them a screenshot's frame. */
async function computeHistogram(picture: string | Buffer): Promise<number[]> {
  const pixels = await sharp(picture).resize(96, 96, { fit: 'fill' }).raw().toBuffer();
  const counts = Array.from({ length: LEVELS_PER_CHANNEL ** 3 }, () => 0);
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const channels = [...pixels.subarray(offset, offset + 3)];
    if (Math.max(...channels) === Math.min(...channels)) continue;
    const bin = channels.reduce(
      (sum, value) => sum * LEVELS_PER_CHANNEL + Math.floor((value * LEVELS_PER_CHANNEL) / 256),
      0,
    );
    counts[bin] = (counts[bin] ?? 0) + 1;
  }
  const totalCount = counts.reduce((sum, count) => sum + count, 1);
  return counts.map((count) => count / totalCount);
}

let roomHistograms: Promise<number[][]> | undefined;

async function findSimilarRoom(jpeg: Buffer): Promise<SampleRoom> {
  roomHistograms ??= Promise.all(SAMPLE_ROOMS.map((room) => computeHistogram(getPicturePath(room, 'after'))));
  const histogram = await computeHistogram(jpeg);
  const overlaps = (await roomHistograms).map((roomHistogram) =>
    roomHistogram.reduce((sum, share, bin) => sum + Math.min(share, histogram[bin] ?? 0), 0),
  );
  return SAMPLE_ROOMS[overlaps.indexOf(Math.max(...overlaps))] ?? 'living_room';
}

export const analysisAnswers: Record<string, AnswerBuilder> = {
  /** Describes the sample room whose colours are closest to the picture's. */
  async analysis({ messages, behaviour }) {
    const jpeg = messages.at(-1)?.jpeg;
    if (!jpeg) throw new Error('the last message must have an image');
    const roomType = await findSimilarRoom(jpeg);
    const { title, description } = SAMPLE_LOOKS[roomType];
    return {
      verdict: getVerdict(behaviour),
      roomType,
      title,
      description: `${description} ${SAMPLE_NOTE}`,
      safetyTopics: behaviour.safetyTopics,
      materials: getSampleMaterials(roomType),
    };
  },
};
