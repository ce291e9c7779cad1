// Amounts are the API's decimal strings. The app formats and compares them; all arithmetic is the server's.

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

const digitFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const prefixByCurrency = new Map<string, string>();

function createCurrencyPrefix(currency: string): string {
  // Hermes on iOS lacks formatToParts, so the symbol is what remains of a formatted zero.
  const zero = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(0);
  const symbol = zero.replace(/[\d.\s]/g, '');
  return /[A-Za-z]$/.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;
}

export function getAmountSign(amount: string): number {
  return Math.sign(Number(amount));
}

/** Formats without a sign, for use beside words such as "in credit". */
export function formatAbsoluteMoney(amount: string, currency: string): string {
  const prefix = prefixByCurrency.get(currency) ?? createCurrencyPrefix(currency);
  prefixByCurrency.set(currency, prefix);
  return prefix + digitFormat.format(Math.abs(Number(amount)));
}

export function formatMoney(amount: string, currency: string): string {
  return (getAmountSign(amount) < 0 ? MINUS_SIGN : '') + formatAbsoluteMoney(amount, currency);
}
