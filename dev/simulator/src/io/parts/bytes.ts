/** Rounds `value` and returns its low `byteCount` bytes, the most significant first. */
export function toBigEndian(value: number, byteCount: number): number[] {
  const bytes: number[] = [];
  for (
    let quotient = Math.round(value);
    bytes.length < byteCount;
    quotient = Math.floor(quotient / 256)
  ) {
    bytes.push(quotient & 0xff);
  }
  return bytes.reverse();
}

export function toLittleEndian(value: number, byteCount: number): number[] {
  return toBigEndian(value, byteCount).reverse();
}
