const MAX_NAME_LENGTH = 15;

/** Returns "Bravo, Maya". A name that is too long for a heading is reduced to its first word, or else omitted. */
export function formatSalutation(greeting: string, displayName: string): string {
  const name = displayName.length > MAX_NAME_LENGTH ? displayName.replace(/,? .*/, "") : displayName;
  return name.length > MAX_NAME_LENGTH ? greeting : `${greeting}, ${name}`;
}
