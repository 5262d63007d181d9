export function toFen(yuan: number): number {
  return Math.round(yuan * 100);
}

export function toYuan(fen: number): number {
  return fen / 100;
}

let twoDecimals: Intl.NumberFormat | undefined;

export function formatYuan(yuan: number): string {
  twoDecimals ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return `¥${twoDecimals.format(yuan)}`;
}
