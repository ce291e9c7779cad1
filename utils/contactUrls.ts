/** Keeps only what a dialler accepts. "(0)" marks the trunk prefix that an international call omits. */
export function createPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function createEmailUrl(address: string): string {
  return `mailto:${encodeURIComponent(address.trim()).replace('%40', '@')}`;
}
