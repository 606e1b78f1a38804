const groupThousands = (amount, separator) =>
  String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, separator);

/** Whole rupiah, written by the app's language and never by the device's locale, on one line. */
export function formatIdr(amount, language) {
  const sign = amount < 0 ? '−' : '';
  return language === 'id'
    ? `${sign}Rp${groupThousands(amount, '.')}`
    : `${sign}${groupThousands(amount, ',')}\u00A0IDR`;
}
