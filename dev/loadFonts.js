/** A phone has its fonts before the first layout. */
export function loadFonts() {
  return Promise.all([...document.fonts].map(font => font.load()));
}
