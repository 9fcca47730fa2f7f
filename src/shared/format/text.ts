/** Trims `text` and collapses its white space, as the server does for titles and poll options. */
export function toSingleLine(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Joins the texts that are not blank, with an empty line between them. */
export function joinParagraphs(...texts: string[]): string {
  return texts.filter((text) => text.trim() !== '').join('\n\n');
}
