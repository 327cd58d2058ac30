import { getVerdict, type AnswerBuilder, type CompletionInput } from './behaviour';
import { getSampleMaterials, SAMPLE_ROOMS, type SampleRoom } from './sample-rooms';

export function findSampleRoom(text: string): SampleRoom {
  return SAMPLE_ROOMS.find((room) => text.includes(room)) ?? 'living_room';
}

function parseUserData({ messages }: CompletionInput): { roomType: string; wish: string } {
  return JSON.parse(messages.at(-1)?.text ?? '');
}

export const makeoverAnswers: Record<string, AnswerBuilder> = {
  makeover_plan(input) {
    const { roomType, wish } = parseUserData(input);
    return {
      verdict: getVerdict(input.behaviour),
      safetyTopics: input.behaviour.safetyTopics,
      changes: [wish.slice(0, 240)],
      // The image route reads the room type back from the prompt.
      editInstruction: `Renovate the ${roomType}.`,
    };
  },
  makeover_materials: (input) => ({
    materials: getSampleMaterials(findSampleRoom(parseUserData(input).roomType)),
  }),
};
