/** Returns a test for text that contains `search`, ignoring case and accents as the server does. */
export function createTextMatcher(search: string | undefined): (text: string) => boolean {
  if (!search) return () => true;
  const foldedSearch = foldText(search);
  return (text) => foldText(text).includes(foldedSearch);
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
