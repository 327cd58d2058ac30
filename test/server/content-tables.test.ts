import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { migrateDatabase } from '../../server/migrate';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack({ hasWorker: false });

const selectRows = async (statement) => (await stack.db.execute(statement)).rows;
const loadStartingContent = () => migrateDatabase(stack.environment.DATABASE_URL, stack.context.logger);

describe('constraints', () => {
  test.each([
    [
      `retailers SET search_url_template = 'https://shop.example/search'`,
      'retailers_template_is_https_with_placeholder',
    ],
    [
      `retailers SET search_url_template = 'http://shop.example/{q}'`,
      'retailers_template_is_https_with_placeholder',
    ],
    [`retailers SET name = ' '`, 'retailers_name_not_blank'],
    [`price_book SET pack_price_min_eur = pack_price_max_eur + 1`, 'price_book_price_range'],
    [`price_book SET amount_per_pack = 0`, 'price_book_amounts_positive'],
    [`price_book SET waste_percent = 101`, 'price_book_waste_range'],
    [`price_book SET surfaces = '{}'`, 'price_book_has_surface'],
    [`price_book SET search_term = ''`, 'price_book_text_not_blank'],
    [`price_book SET key = 'Wall Paint' WHERE key = 'wall_paint'`, 'price_book_key_format'],
    [`price_book SET method = 'strips'`, 'price_book_strip_layout'],
    [`price_book_companions SET companion_key = material_key`, 'price_book_companions_distinct'],
    [`price_book_companions SET consumption = 0`, 'price_book_companions_consumption_positive'],
    [`ideas SET cost_min_eur = cost_max_eur + 1`, 'ideas_cost_range'],
    [`ideas SET cost_min_eur = -1`, 'ideas_cost_range'],
    [`ideas SET cost_max_eur = 'NaN'`, 'ideas_cost_range'],
    [`ideas SET title = ' '`, 'ideas_text_not_blank'],
    [`ideas SET year = 27`, 'ideas_year_range'],
    [`ideas SET wish_text = 'Green'`, 'ideas_wish_length'],
    [`ideas SET wish_text = repeat('a', 501)`, 'ideas_wish_length'],
    [`ideas SET safety_topics = '{NULL}'`, 'ideas_safety_topics_not_null'],
    [`ideas SET picture_key = 'unknown'`, 'ideas_picture_key_pictures_key_fk'],
    [`idea_tags SET tag_name = 'Unknown' WHERE tag_name = 'Wood'`, 'idea_tags_tag_name_tags_name_fk'],
    [
      `idea_guides SET guide_key = 'unknown' WHERE guide_key = 'paint-walls'`,
      'idea_guides_guide_key_guides_key_fk',
    ],
    [`tags SET name = name || ' '`, 'tags_name_format'],
    [`guides SET duration_hours = 0`, 'guides_duration_range'],
    [`guides SET tools = '{}'`, 'guides_lists_not_empty'],
    [`guides SET tips = '{NULL}'`, 'guides_list_items_not_blank'],
    [`guide_steps SET text = ''`, 'guide_steps_text_not_blank'],
    [`pictures SET contents = 'not an image'`, 'pictures_is_jpeg_png_or_webp'],
  ])('UPDATE %s violates %s', async (update, constraint) => {
    await expect(stack.db.execute(`UPDATE ${update}`)).rejects.toMatchObject({ cause: { constraint } });
  });
});

describe('loading the starting content again', () => {
  test.each([
    ['ideas', 'title', `key = 'kitchen-brass-tap'`],
    ['guides', 'title', `key = 'renew-grout'`],
    ['guide_steps', 'text', `guide_key = 'renew-grout' AND position = 10`],
    ['price_book', 'name', `key = 'filler'`],
  ])('keeps an edit of %s.%s', async (table, column, condition) => {
    await stack.db.execute(`UPDATE ${table} SET ${column} = 'Edited' WHERE ${condition}`);
    await loadStartingContent();
    expect(await selectRows(`SELECT ${column} FROM ${table} WHERE ${condition}`)).toEqual([
      { [column]: 'Edited' },
    ]);
  });

  test('does not restore a renamed retailer under its old name', async () => {
    await stack.db.execute(`UPDATE retailers SET name = 'toom Baumarkt' WHERE name = 'toom'`);
    await loadStartingContent();
    expect(await selectRows(`SELECT name FROM retailers WHERE name LIKE 'toom%'`)).toEqual([
      { name: 'toom Baumarkt' },
    ]);
  });

  test.each([
    `ideas WHERE key = 'terrace-fire-bowl'`,
    `guides WHERE key = 'paint-tiles'`,
    `guide_steps WHERE guide_key = 'renew-grout' AND position = 20`,
    `guide_material_rules WHERE guide_key = 'limewash-wall'`,
    `idea_guides WHERE idea_key = 'kitchen-brass-tap'`,
    `tags WHERE name = 'Seating'`,
    `retailers WHERE name = 'Hagebau'`,
    `price_book WHERE key = 'tile_stickers'`,
    `price_book_companions WHERE material_key = 'wall_paint' AND companion_key = 'filler'`,
  ])('does not restore the deleted row of %s', async (rowSource) => {
    expect((await stack.db.execute(`DELETE FROM ${rowSource}`)).rowCount).toBe(1);
    await loadStartingContent();
    expect(await selectRows(`SELECT 1 FROM ${rowSource}`)).toEqual([]);
  });

  test('inserts a new idea without its links to deleted rows', async () => {
    await stack.db.execute(`
      DELETE FROM ideas WHERE key = 'terrace-deck-tiles';
      DELETE FROM seeded_rows WHERE key = 'terrace-deck-tiles';
      DELETE FROM tags WHERE name = 'Floors';
      DELETE FROM guides WHERE key = 'clean-and-oil-deck'`);
    await loadStartingContent();
    expect(
      await selectRows(`SELECT guide_key FROM idea_guides WHERE idea_key = 'terrace-deck-tiles'`),
    ).toEqual([{ guide_key: 'lay-deck-tiles' }]);
  });

  test('inserts a new guide without its rules for deleted price book entries', async () => {
    await stack.db.execute(`
      DELETE FROM guides WHERE key = 'lay-laminate';
      DELETE FROM seeded_rows WHERE key = 'lay-laminate';
      DELETE FROM price_book WHERE key = 'parquet'`);
    await loadStartingContent();
    expect(
      await selectRows(`SELECT price_book_key FROM guide_material_rules WHERE guide_key = 'lay-laminate'`),
    ).toEqual([{ price_book_key: 'laminate' }]);
  });

  test("keeps the editor's row when new content has the same key", async () => {
    await stack.db.execute(`
      UPDATE ideas SET title = 'Edited' WHERE key = 'terrace-living-wall';
      DELETE FROM seeded_rows WHERE key = 'terrace-living-wall'`);
    await loadStartingContent();
    expect(await selectRows(`SELECT title FROM ideas WHERE key = 'terrace-living-wall'`)).toEqual([
      { title: 'Edited' },
    ]);
  });
});

test('every SQL example in docs/content.md affects at least one row', async () => {
  const markdown = await readFile(new URL('../../docs/content.md', import.meta.url), 'utf8');
  const statements = [...markdown.matchAll(/```sql\n(.*?);\n```/gs)].flatMap(([, block]) =>
    block.split(';\n'),
  );
  expect(statements).not.toEqual([]);
  for (const statement of statements)
    expect((await stack.db.execute(statement)).rowCount, statement).toBeGreaterThan(0);
});
