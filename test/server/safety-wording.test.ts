import { describe, expect, test } from 'vitest';
import { checkSafety } from '../../server/features/safety';
import { startTestStack } from './support/test-stack';

const { db } = await startTestStack({ hasWorker: false });

async function findTopics(userText) {
  const { safetyWarnings } = await checkSafety(db, { userText });
  return safetyWarnings.map(({ topic }) => topic);
}

const CASES_BY_TOPIC = {
  electrical: {
    'a light built into a niche': 'A softly lit niche for bottles',
    'a named part': 'Brass sockets by the sofa',
    'an American word': 'One more outlet on the island',
    'a question': 'Can I connect a ceiling lamp myself?',
    'indirect wording': 'Somewhere to plug in the toaster',
    'new floor heating': 'A bathroom with underfloor heating',
    'inexperience, which is no negation': "I've never changed a socket",
    'a question about keeping something': 'Can I leave the bare wires in the wall?',
    'a fault': 'The fuse keeps tripping',
    'a lack, which is no negation': "There's no socket on the terrace",
    'work without the trade': 'Kann ich ohne Elektriker die Steckdose versetzen?',
    'a wish after a kept thing, without punctuation': 'keep the sofa add downlights',
    'a wish after a kept thing and a comma': 'Keep the sofa, wall lights',
    'a German compound': 'Eine Außensteckdose wäre schön',
    'a separated German verb': 'Wie schließe ich die Lampe im Flur an?',
    'transposed letters': 'two more scokets',
    'an omitted letter': 'Is this a job for an elecrician?',
    'a wrong vowel': 'Das macht ein Elektreker',
  },
  load_bearing: {
    'a replaced dividing wall': 'Replace the wall separating hall and study with shelving',
    'a removed wall': 'remove the wall between kitchen and living room',
    'a split phrasal verb': 'Take the hallway wall down',
    'the passive voice': 'Could the wall behind the sofa be taken out?',
    'a verb after a preposition': 'On the weekend remove the wall',
    'a pronoun in the next sentence': 'The wall between hall and lounge is dark. Can we take it out?',
    'indirect wording': 'Kitchen and dining room should become one room',
    'a wish worded as a negation': 'Keine Wand mehr zwischen Küche und Essplatz',
    'a negation of another verb': "I don't know how to remove the wall",
    'a German question with nicht': 'Können wir nicht die Wand entfernen?',
    'an enlarged opening': 'Make the doorway wider',
    'a heavy load': 'Will my balcony take a paddling pool?',
    'a typed-out umlaut': 'Waende entfernen',
    'a dropped umlaut': 'Tur verbreitern',
    'a decomposed umlaut': 'Ku\u0308che zum Wohnzimmer o\u0308ffnen',
    'capitals with SS for ß': 'TRENNWAND EINREISSEN',
    'a German infinitive with zu': 'Wir planen, die Mauer abzureißen',
    'a German relative clause': 'Die Wand, die Küche und Flur trennt, soll weg',
  },
  gas: {
    'a named appliance': 'Cap off the old gas fire',
    'an appliance of unknown fuel': 'Move the cooker under the window',
    'an enclosed appliance': 'Hide the boiler in a cupboard',
    'a kept thing that is moved': 'Keep the gas hob but move it to the island',
    'an unwanted thing': "I don't want the gas hob anymore",
    'a portable appliance with a fixed supply': 'A built-in propane grill',
    'a compound that starts like Gast': 'Der Gastank steht im Weg',
    'a hyphenated compound': 'Der Gas-Ofen soll weg',
    'a soft hyphen': 'Zünd\u00adflamme geht aus',
  },
  water_main: {
    'a bath that becomes a shower': 'Swap our old tub for a big shower',
    'the same conversion in German': 'Lieber eine Dusche statt der Badewanne',
    'a fixture with concealed pipes': 'Install a concealed shower valve',
    'a compound typed as two words': 'The stop cock is seized',
    'an American word': 'Add a garden faucet',
    'a description instead of a name': 'The pipe from the street is too narrow',
    'a failed attempt, which is no negation': "I can't move the stopcock",
    'a moved fixture': 'Put the toilet on the opposite wall',
    'a doubled letter': 'the watter meter is in the way',
    'a German plural': 'Wir haben noch Bleirohre',
  },
  asbestos: {
    'a product name': 'Get the Artex off',
    'a year and dusty work': 'Built in 1968. We want to hack off the tiles.',
    'a decade with a curly apostrophe': '70’s bathroom, new tiles',
    'a described material': 'There is black glue under the lino',
    'a suspect material that is disturbed': 'Wellplatten vom Garagendach abnehmen',
    'a two-digit German year': 'Baujahr 78, der Putz muss runter',
    'the word itself, even when negated': 'Leave the asbestos alone',
  },
};

const HARMLESS_CASES = {
  'a removed bath accessory': 'Remove the bath panel and paint it',
  'decoration beside a plumbed fixture': 'Put plants beside the freestanding bath',
  'a colour name': 'electric blue wall',
  'a colour that reads as a lamp': 'Paint the wall light grey',
  'a word that starts with a term': 'remove the wallpaper',
  'that word typed as two': 'remove the wall paper',
  'a wall as a position': 'Remove the mould from the bedroom wall',
  'a wall as a German position': 'Dübel aus der Wand entfernen',
  'a wall as a modifier': 'Take out the wall cabinets',
  'a verb of another statement': 'Remove the curtains and paint the walls',
  'a verb of another clause': 'Sofa raus, Wände salbei',
  'furniture with a wall in its name': 'Die Schrankwand soll weg',
  'a German word that starts with gas': 'Ein neues Gastbett für unsere Gäste',
  'a real word one typo from a term': 'Softer colours and brass hardware',
  'plug-in lamps': 'Add plug-in wall lights',
  'solar lamps': 'Solarwandleuchten für den Balkon',
  'a lampshade': 'A new shade for the ceiling light',
  'painting around sockets': 'How do I paint around the light switches and sockets?',
  'existing floor heating': 'Which tile adhesive for underfloor heating?',
  'a pronoun that means something on a wall': 'There is a stain on that wall. How do I remove it?',
  'a kept thing': 'Keep the wiring as it is',
  'kept things before the verb': 'Steckdosen und Schalter bleiben',
  'negated work with a curly apostrophe': 'Don’t remove any walls',
  'work after without': 'Brighter, without moving any sockets',
  'work inside ohne zu': 'Heller, ohne die Wand einzureißen',
  'a denied smell': 'Es riecht nicht nach Gas',
  'a decade as a style': '70s style tiles instead of the white ones',
  'a budget that reads as a year': 'New floor for 1950 euros',
};

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (topic, cases) => {
  test.each(Object.entries(cases))('is found in %s', async (_kind, text) => {
    expect(await findTopics(text)).toEqual([topic]);
  });
});

test.each(Object.entries(HARMLESS_CASES))('no topic is found in %s', async (_kind, text) => {
  expect(await findTopics(text)).toEqual([]);
});
