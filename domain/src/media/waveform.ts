import { mean } from 'es-toolkit/math/mean';
import { range } from 'es-toolkit/math/range';

/** Returns `length` levels, each the mean of its share of `levels`. */
export function resampleWaveform(levels: readonly number[], length: number): number[] {
  const getStartIndex = (index: number): number => Math.floor((index * levels.length) / length);
  return range(length).map((index) => {
    const startIndex = getStartIndex(index);
    const share = levels.slice(startIndex, Math.max(getStartIndex(index + 1), startIndex + 1));
    return share.length === 0 ? 0 : Math.round(mean(share));
  });
}
