import { describe, expect, test } from 'vitest';
import { checkSafety, safetyFeature } from '../../server/features/safety';
import { startTestStack } from './support/test-stack';

const { db } = await startTestStack({ hasWorker: false });

const getWarnings = async (userText) => (await checkSafety(db, { userText })).safetyWarnings;
const buildTermInsert = (term) => `INSERT INTO safety_terms VALUES ('fixed_wiring', 'en', '${term}')`;
const seedContent = () => db.transaction((tx) => safetyFeature.seedContent(tx));

describe('the next check uses', () => {
  test('an added term with its inflections', async () => {
    expect(await getWarnings('Two busbars')).toEqual([]);
    await db.execute(buildTermInsert('busbar'));
    expect(await getWarnings('Two busbars')).toMatchObject([{ topic: 'electrical' }]);
  });

  test('an added rule', async () => {
    expect(await getWarnings('Regenzisterne versetzen')).toEqual([]);
    await db.execute(`
      INSERT INTO safety_term_lists VALUES ('cisterns', 'object', 'Underground water tanks.');
      INSERT INTO safety_terms VALUES ('cisterns', 'de', '*zisterne');
      INSERT INTO safety_keyword_rules (key, message_key, subject_list, action_list, max_gap)
      VALUES ('cistern_changed', 'water_main', 'cisterns', 'change_actions', 4)`);
    expect(await getWarnings('Regenzisterne versetzen')).toMatchObject([{ topic: 'water_main' }]);
  });

  test('a changed text', async () => {
    const text = 'Call a registered gas fitter first.';
    expect(await getWarnings('A new boiler')).not.toMatchObject([{ text }]);
    await db.execute(`UPDATE safety_messages SET text = '${text}' WHERE key = 'gas'`);
    expect(await getWarnings('A new boiler')).toMatchObject([{ text }]);
  });
});

describe('seeding again', () => {
  test('does not restore a deleted rule', async () => {
    expect(await getWarnings('A hot tub')).toHaveLength(1);
    await db.execute(`DELETE FROM safety_keyword_rules WHERE key = 'water_load_named'`);
    await seedContent();
    expect(await getWarnings('A hot tub')).toEqual([]);
  });

  test('adds a new term to an existing list', async () => {
    await db.execute(`
      DELETE FROM safety_terms WHERE term = 'consumer unit';
      DELETE FROM seeded_rows WHERE key = 'fixed_wiring en consumer unit'`);
    expect(await getWarnings('Our consumer unit')).toEqual([]);
    await seedContent();
    expect(await getWarnings('Our consumer unit')).toHaveLength(1);
  });

  test('skips a new term of a deleted list', async () => {
    await db.execute(`
      DELETE FROM safety_term_lists WHERE key = 'garden_materials';
      DELETE FROM seeded_rows WHERE key LIKE 'garden_materials %'`);
    await seedContent();
    const { rows } = await db.execute(`SELECT term FROM safety_terms WHERE list_key = 'garden_materials'`);
    expect(rows).toEqual([]);
  });
});

describe('constraints refuse', () => {
  test.each([
    '',
    ' fuse',
    'fuse  box',
    'fuse/',
    '*',
    'ab*',
    'fu*se',
    '... fuse',
    'fuse ...',
    'a, b',
    '(a+)+',
  ])('the term "%s"', async (term) => {
    await expect(db.execute(buildTermInsert(term))).rejects.toMatchObject({
      cause: { constraint: 'safety_terms_format' },
    });
  });

  test.each([
    ['a blank text', `UPDATE safety_messages SET text = ' '`, 'text_length'],
    ['a text too long for the banner', `UPDATE safety_messages SET text = repeat('a', 201)`, 'text_length'],
    ['a second warning for a topic', `UPDATE safety_messages SET level = 'warning'`, 'one_per_topic'],
    [
      'an emergency for another topic',
      `UPDATE safety_messages SET level = 'emergency' WHERE key = 'electrical'`,
      'emergency_is_gas',
    ],
    ['deleting a text in use', `DELETE FROM safety_messages WHERE key = 'gas'`, 'message_key'],
    ['deleting a list in use', `DELETE FROM safety_term_lists WHERE key = 'boilers'`, 'subject_list'],
    ['an action without max_gap', 'UPDATE safety_keyword_rules SET max_gap = NULL', 'action_has_max_gap'],
    [
      'a subject that is its own exception',
      'UPDATE safety_keyword_rules SET exception_list = subject_list WHERE action_list IS NULL',
      'exception_is_distinct',
    ],
  ])('%s', async (_description, statement, constraintName) => {
    await expect(db.execute(statement)).rejects.toMatchObject({
      cause: { constraint: expect.stringContaining(constraintName) },
    });
  });
});
