/** Adds thousands separators to the decimal string `amount`; its decimals stay as they are. */
export function groupDigits(amount) {
  return amount.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
