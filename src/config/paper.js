/** An A4 page, in points. */
export const PAPER = { width: 595, height: 842, margin: 34 };
