/** CodeMirror counts each line break as one character, so its offsets apply only to this form. */
export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
