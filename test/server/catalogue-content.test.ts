import { readdir, readFile } from 'node:fs/promises';
import { findMatchingGuides } from '@renolark/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pictures } from '../../server/db/schema/catalogue';
import { checkSafety } from '../../server/features/safety';
import { resolveServerPath } from '../../server/platform/paths';
import { startTestStack } from './support/test-stack';

async function readSeeds(directory) {
  const directoryPath = resolveServerPath(`db/content/${directory}`);
  const fileNames = await readdir(directoryPath);
  const contents = await Promise.all(fileNames.map((name) => readFile(`${directoryPath}/${name}`, 'utf8')));
  return contents.flatMap((json) => JSON.parse(json));
}

const stack = await startTestStack();
const user = await stack.createUser({ plan: 'none' });
const ideas = (await user.get('/ideas')).body.items;
const guides = (await user.get('/guides')).body.items;
const ideaSeeds = await readSeeds('ideas');
const guideSeeds = await readSeeds('guides');

const findByTitle = (items, title) => items.find((item) => item.title === title);
const getTitles = (items) => items.map(({ title }) => title);

test.each(['bathroom', 'kitchen', 'living_room', 'terrace'])('there are 26 %s ideas', (roomType) => {
  expect(ideas.filter((idea) => idea.roomType === roomType)).toHaveLength(26);
});

test('there are exactly 25 guides', () => {
  expect(guides).toHaveLength(25);
});

test('every guide has 6 to 12 steps', () => {
  expect(getTitles(guides.filter(({ steps }) => steps.length < 6 || steps.length > 12))).toEqual([]);
});

test('every guide has at least three tips', () => {
  expect(getTitles(guides.filter(({ tips }) => tips.length < 3))).toEqual([]);
});

test('steps are numbered from 1 in the order of the content file', () => {
  for (const { title, steps } of guideSeeds) {
    const expectedSteps = steps.map((step, index) => ({ ...step, order: index + 1, imageUrl: null }));
    expect(findByTitle(guides, title).steps).toEqual(expectedSteps);
  }
});

test('only the ceiling light and the wall opening require a professional, each with its own warnings', () => {
  const flaggedGuides = guides
    .filter(({ proRequired, safetyWarnings }) => proRequired || safetyWarnings.length > 0)
    .map(({ title, proRequired, safetyWarnings }) => [
      title,
      proRequired,
      safetyWarnings.map(({ topic }) => topic),
    ]);
  expect(flaggedGuides).toEqual([
    ['Have a ceiling light replaced', true, ['electrical']],
    ['Have a wall opened up', true, ['electrical', 'load_bearing', 'asbestos']],
  ]);
});

test.each([
  ['Backlit round mirror', true],
  ['Wood-burning stove', true],
  ['Painted arch', false],
])('the idea "%s" has proRequired %s', (title, proRequired) => {
  expect(findByTitle(ideas, title).proRequired).toBe(proRequired);
});

test('no wish raises a safety topic that its idea does not warn of', async () => {
  for (const { key, wishText, safetyTopics } of ideaSeeds) {
    const { safetyWarnings } = await checkSafety(stack.db, { userText: wishText });
    expect(safetyTopics, key).toEqual(expect.arrayContaining(safetyWarnings.map(({ topic }) => topic)));
  }
});

test('every related guide, tag and safety topic of an idea resolves', async () => {
  for (const seed of ideaSeeds) {
    const { body: idea } = await user.get(`/ideas/${findByTitle(ideas, seed.title).id}`);
    const guideKeys = idea.relatedGuides.map(({ title }) => findByTitle(guideSeeds, title).key);
    const topics = idea.safetyWarnings.map(({ topic }) => topic);
    expect(guideKeys.toSorted(), seed.key).toEqual(seed.guideKeys.toSorted());
    expect(idea.tags.toSorted(), seed.key).toEqual(seed.tags.toSorted());
    expect(topics.toSorted(), seed.key).toEqual(seed.safetyTopics.toSorted());
  }
});

test('every material rule of a guide resolves to a price book entry', () => {
  for (const { title, materialRules } of guideSeeds)
    expect(findByTitle(guides, title).materialRules, title).toHaveLength(materialRules.length);
});

test('every picture URL resolves without a token', { timeout: 120_000 }, async () => {
  const requests = [...ideas, ...guides].map(({ imageUrl }) =>
    stack.anonymous.get(`${imageUrl}?size=thumbnail`),
  );
  expect((await Promise.all(requests)).map(({ status }) => status)).toEqual(Array(129).fill(200));
});

test('no two ideas or guides share a picture', () => {
  expect(new Set([...ideas, ...guides].map(({ imageUrl }) => imageUrl)).size).toBe(129);
});

test('every picture file is seeded', async () => {
  const rows = await stack.db.select({ key: pictures.key }).from(pictures);
  const fileNames = await readdir(resolveServerPath('db/content/pictures'));
  expect(rows.map(({ key }) => `${key}.webp`).toSorted()).toEqual(fileNames.toSorted());
});

test.each([
  ['full', 1024, 768],
  ['thumbnail', 480, 360],
])('the %s size of a picture is a WebP of %i x %i', async (size, width, height) => {
  const { body } = await stack.anonymous.get(`${ideas[0].imageUrl}?size=${size}`);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width, height });
});

test('no sentence appears in two ideas', () => {
  const sentences = ideaSeeds
    .flatMap((seed) => [seed.body, seed.benefits, seed.caveats, seed.labourNote, seed.wishText])
    .flatMap((text) => text.split(/(?<=[.?]) /));
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

test.each([
  ['bathroom', 'Tile a wall'],
  ['kitchen', 'Paint kitchen fronts'],
  ['terrace', 'Build a wooden deck'],
])('the materials of the sample %s makeover match "%s"', async (roomType, title) => {
  const makeover = await (await stack.createUser()).generateMakeover({ roomType });
  expect(getTitles(findMatchingGuides(guides, makeover))).toContain(title);
});
