import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { pictures } from '../../server/db/schema/catalogue';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack({ hasWorker: false });
const user = await stack.createUser({ plan: 'none' });

async function fetchByKey(collection, key) {
  const { rows } = await stack.db.execute(`SELECT id FROM ${collection} WHERE key = '${key}'`);
  return (await user.get(`/${collection}/${rows[0].id}`)).body;
}

describe('routes', () => {
  test.each(['/ideas', '/ideas/trending', '/guides'])('%s requires a token', async (path) => {
    expect((await stack.anonymous.get(path)).status).toBe(401);
  });

  test.each(['ideas', 'guides'])('an unknown id in /%s is not found', async (collection) => {
    expect((await user.get(`/${collection}/${randomUUID()}`)).body.code).toBe('not_found');
  });

  test('an edit shows without a restart', async () => {
    await fetchByKey('ideas', 'kitchen-brass-tap');
    await stack.db.execute(`UPDATE ideas SET cost_max_eur = 449.9 WHERE key = 'kitchen-brass-tap'`);
    expect((await fetchByKey('ideas', 'kitchen-brass-tap')).costMaxEur).toBe(449.9);
  });

  test('an inserted step renumbers the steps after it', async () => {
    await stack.db.execute(
      `INSERT INTO guide_steps VALUES ('paint-walls', 15, 'Try a sample', 'Paint a card.')`,
    );
    const { steps } = await fetchByKey('guides', 'paint-walls');
    expect(steps.slice(1, 3)).toMatchObject([
      { order: 2, title: 'Try a sample' },
      { order: 3, title: 'Clear and cover' },
    ]);
  });

  test('a step with a picture carries its URL', async () => {
    await stack.db.execute(`UPDATE guide_steps SET picture_key = guide_key WHERE guide_key = 'renew-grout'`);
    const guide = await fetchByKey('guides', 'renew-grout');
    expect(guide.steps[0].imageUrl).toBe(guide.imageUrl);
  });

  test('a warning has the current text of its safety message', async () => {
    await stack.db.execute(
      `UPDATE safety_messages SET text = 'Call an electrician.' WHERE key = 'electrical'`,
    );
    expect((await fetchByKey('guides', 'replace-ceiling-light')).safetyWarnings).toEqual([
      { topic: 'electrical', text: 'Call an electrician.', emergency: false },
    ]);
  });
});

describe('trending ideas', () => {
  async function fetchTrendingTitles({ poolYearOffset, otherYearOffset }) {
    await stack.db.execute(`UPDATE ideas SET year = extract(year FROM now())
      + CASE key WHEN 'terrace-plunge-pool' THEN ${poolYearOffset} ELSE ${otherYearOffset} END`);
    return (await user.get('/ideas/trending')).body.items.map(({ title }) => title);
  }

  test.each([
    ['the current year precedes a past year', 0, -1],
    ['the current year precedes a future year', 0, 1],
    ['the latest past year comes first when the current year has no idea', -2, -3],
  ])('%s', async (_name, poolYearOffset, otherYearOffset) => {
    expect((await fetchTrendingTitles({ poolYearOffset, otherYearOffset }))[0]).toBe('Tiled plunge pool');
  });

  test.each([-5, 5])('there are eight when every idea is %i years from now', async (yearOffset) => {
    expect(
      await fetchTrendingTitles({ poolYearOffset: yearOffset, otherYearOffset: yearOffset }),
    ).toHaveLength(8);
  });
});

describe('pictures', () => {
  const createImage = (background, width = 200, height = 200) =>
    sharp({ create: { width, height, channels: 3, background } });

  async function replacePicture(key, image) {
    await stack.db
      .update(pictures)
      .set({ contents: await image.toBuffer() })
      .where(eq(pictures.key, key));
  }

  const downloadPicture = async (ideaKey) =>
    stack.anonymous.get(`${(await fetchByKey('ideas', ideaKey)).imageUrl}?size=thumbnail`);

  test('a picture is cacheable for a year', async () => {
    const { headers } = await downloadPicture('kitchen-brass-tap');
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });

  test('an unknown picture is an uncached 404', async () => {
    const { status, headers } = await stack.anonymous.get(`/pictures/${'0'.repeat(32)}`);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  test('concurrent first requests all succeed', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => downloadPicture('kitchen-butler-sink')));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('a replaced picture gets a new URL', async () => {
    const { imageUrl } = await fetchByKey('ideas', 'terrace-fire-bowl');
    await replacePicture('terrace-fire-bowl', createImage('green').png());
    expect((await fetchByKey('ideas', 'terrace-fire-bowl')).imageUrl).not.toBe(imageUrl);
  });

  test('a replaced picture is not served from its stale rendition', async () => {
    await downloadPicture('terrace-deck-tiles');
    await replacePicture('terrace-deck-tiles', createImage('blue').png());
    const { channels } = await sharp((await downloadPicture('terrace-deck-tiles')).body).stats();
    expect(channels[2].min).toBeGreaterThan(240);
  });

  test('a JPEG with an EXIF orientation is served upright', async () => {
    const leftHalf = { input: await createImage('red', 100).png().toBuffer(), left: 0, top: 0 };
    const rotatedImage = createImage('blue').composite([leftHalf]).withMetadata({ orientation: 6 }).jpeg();
    await replacePicture('terrace-wall-lights', rotatedImage);
    const { body } = await downloadPicture('terrace-wall-lights');
    const [topRightRed] = await sharp(body)
      .extract({ left: 470, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightRed).toBeGreaterThan(240);
  });

  test('EXIF metadata is not served', async () => {
    await replacePicture(
      'terrace-pizza-oven',
      createImage('red')
        .withExif({ IFD0: { Artist: 'Editor' } })
        .jpeg(),
    );
    const { body } = await downloadPicture('terrace-pizza-oven');
    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });
});
