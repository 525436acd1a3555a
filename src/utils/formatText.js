/** Joins the `parts` that are not empty. */
export function joinParts(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
