const MAX_TITLE_LENGTH = 60;

const graphemeSegmenter = new Intl.Segmenter();

/** Shortens a question to one line, at a word boundary where there is one near the limit. */
export function createChatTitle(questionText: string): string {
  const line = questionText.replace(/\s+/g, ' ');
  const graphemes = Array.from(graphemeSegmenter.segment(line), ({ segment }) => segment);
  if (graphemes.length <= MAX_TITLE_LENGTH) return line;
  const lastSpaceIndex = graphemes.lastIndexOf(' ', MAX_TITLE_LENGTH - 1);
  const endIndex = lastSpaceIndex > MAX_TITLE_LENGTH / 2 ? lastSpaceIndex : MAX_TITLE_LENGTH - 1;
  return `${graphemes
    .slice(0, endIndex)
    .join('')
    .replace(/[.,;:]$/, '')}…`;
}
