/** A document that the app both shows and prints. */
export interface TextDocument {
  title: string;
  sections: { heading: string; paragraphs: string[] }[];
}
