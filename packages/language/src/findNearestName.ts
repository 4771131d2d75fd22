/** Longer words are not compared, which bounds the quadratic cost of the edit distance. */
const MAX_COMPARED_LENGTH = 40;
/** Without this bound, checking a script with many names and many typos would be quadratic. */
const MAX_CANDIDATE_COUNT = 200;
const MAX_EDIT_DISTANCE = 3;
const CHARACTERS_PER_EDIT = 3;

/** Returns the candidate that `name` is most likely a misspelling or an abbreviation of. */
export function findNearestName(name: string, candidates: Iterable<string>): string | undefined {
  if (name.length > MAX_COMPARED_LENGTH) return undefined;
  const names: string[] = [];
  for (const candidate of candidates) {
    if (names.length === MAX_CANDIDATE_COUNT) break;
    names.push(candidate);
  }
  let nearest: string | undefined;
  let maxDistance = Math.min(MAX_EDIT_DISTANCE, Math.floor(name.length / CHARACTERS_PER_EDIT));
  for (const candidate of names) {
    const distance = computeEditDistance(name, candidate, maxDistance);
    if (distance <= maxDistance) {
      nearest = candidate;
      maxDistance = distance - 1;
    }
  }
  return nearest ?? names.find((candidate) => isAbbreviation(name, candidate));
}

/** `temp` for `temperature` or `read_temperature`, and the other way round. */
function isAbbreviation(name: string, candidate: string): boolean {
  const [shorter, longer] = name.length < candidate.length ? [name, candidate] : [candidate, name];
  return shorter.length >= CHARACTERS_PER_EDIT && `_${longer}`.includes(`_${shorter}`);
}

/**
 * Counts insertions, deletions, substitutions and swaps of neighbouring characters. Any result
 * above `maxDistance` only means that the distance is greater than that.
 */
export function computeEditDistance(left: string, right: string, maxDistance: number): number {
  if (Math.abs(left.length - right.length) > maxDistance) return Infinity;
  let prefixLength = 0;
  while (prefixLength < left.length && left[prefixLength] === right[prefixLength]) prefixLength++;
  const leftRest = left.slice(prefixLength);
  const rightRest = right.slice(prefixLength);
  if (leftRest === '' || rightRest === '') return leftRest.length + rightRest.length;
  if (maxDistance === 0) return Infinity;

  const computeAfterEdit = (leftCount: number, rightCount: number) =>
    1 +
    computeEditDistance(leftRest.slice(leftCount), rightRest.slice(rightCount), maxDistance - 1);
  const isSwap = leftRest[0] === rightRest[1] && leftRest[1] === rightRest[0];
  return Math.min(
    computeAfterEdit(1, 1),
    computeAfterEdit(1, 0),
    computeAfterEdit(0, 1),
    isSwap ? computeAfterEdit(2, 2) : Infinity,
  );
}
