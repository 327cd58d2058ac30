/** Appends a suggestion as a new sentence after a full stop, or else as the next item of a list. */
export function appendPhrase(wishText: string, phrase: string): string {
  const text = wishText.replace(/[\s,]+$/, '');
  if (text === '') return phrase;
  if (/[.!?]$/.test(text)) return `${text} ${phrase}`;
  return `${text}, ${phrase.charAt(0).toLowerCase()}${phrase.slice(1)}`;
}
