function splitName(fullName: string): string[] {
  return fullName.normalize('NFC').trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? '';
}

export function getInitials(fullName: string): string {
  const initials = splitName(fullName).map((word) => Array.from(word)[0] ?? '');
  return (initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')).toUpperCase();
}
