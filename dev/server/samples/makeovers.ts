import { isJobOpen, type Makeover } from '@renolark/contract';
import { getPicturePath, type SampleRoom } from '../model/sample-rooms';
import type { SampleClient } from './client';

const SAMPLE_WISHES: [SampleRoom, string][] = [
  ['terrace', 'A wooden deck with a pergola, a sofa and lots of plants'],
  ['living_room', 'Sand limewash walls, a herringbone oak floor and an olive green bookcase'],
  ['kitchen', 'Forest green fronts, ivory tiles and an island with two new pendant lights'],
  ['bathroom', 'A walk-in shower with new green tiles, a terrazzo floor and an oak vanity'],
];

export async function createSampleMakeovers({ sendRequest, uploadImage }: SampleClient): Promise<Makeover[]> {
  const makeovers: Makeover[] = [];
  for (const [roomType, wishText] of SAMPLE_WISHES) {
    const sourceImageUrl = await uploadImage(getPicturePath(roomType, 'before'));
    let makeover = await sendRequest<Makeover>('POST', '/makeovers', { roomType, wishText, sourceImageUrl });
    while (isJobOpen(makeover.status))
      makeover = await sendRequest<Makeover>('GET', `/makeovers/${makeover.id}`);
    makeovers.push(makeover);
  }
  return makeovers;
}
