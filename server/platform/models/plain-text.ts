type Replacement = [pattern: RegExp, replacement: string];

/** Applied in order. Inline marks must enclose their text, so that "3 * 4 * 2" and "3*4*2" stay as written. */
const MARKUP_REPLACEMENTS: Replacement[] = [
  // Fenced JSON, other fences, and bare JSON.
  [/```json.*?(```|$)/gis, ''],
  [/^ *```.*\n?/gm, ''],
  [/(\[\s*)?\{\s*"\w+"\s*:.*\}(\s*\])?/gs, ''],
  // Horizontal rules and the divider row of a table.
  [/^[ |:]*[-*_=][-*_= |:]{2,}$\n?/gm, ''],
  // Table rows.
  [/^ *\| *(.*?) *\| *$/gm, '• $1'],
  [/ *\| */g, ', '],
  // Headings, quotes and list markers.
  [/^ *(#{1,6}|>) +/gm, ''],
  [/^ *[-*+•] +/gm, '• '],
  [/^ *(\d{1,2})[.)] +/gm, '$1. '],
  // Links keep their label. A model's URL is never shown.
  [/!?\[([^\]\n]*)\]\([^)\n]*\)/g, '$1'],
  [/ ?[(<](https?:\/\/|www\.)[^\s)>]+[)>]/gi, ''],
  [/ ?\b(https?:\/\/|www\.)\S*[^\s.,;:!?)]/gi, ''],
  // HTML formatting.
  [/<br ?\/?>|<\/(p|li)>/gi, '\n'],
  [/<\/?(b|i|u|em|strong|p|ul|ol|li)>/gi, ''],
  // Emphasis, strikethrough and inline code.
  [/\*\*|~~|`/g, ''],
  [/(?<![\p{L}\p{N}])(\*|_{1,2})(\S|\S.*?\S)\1(?![\p{L}\p{N}])/gu, '$2'],
  // Whitespace that the replacements leave behind.
  [/ +$/gm, ''],
  [/\n{3,}/g, '\n\n'],
];

/** Removes the Markdown, JSON and URLs that a model writes although its prompt asks for plain text. */
export function convertToPlainText(modelText: string): string {
  return MARKUP_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    modelText,
  ).trim();
}
