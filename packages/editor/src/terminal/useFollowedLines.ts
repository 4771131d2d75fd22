import type { TerminalLine } from '@tinwire/protocol';
import { useRef, useState } from 'react';

/** About one line. */
const END_TOLERANCE_PX = 24;

/**
 * Follows the output until the user scrolls up, and then holds the lines still: a full log drops
 * its oldest lines, which would move the text that is being read.
 */
export function useFollowedLines(latestLines: TerminalLine[]) {
  const [pausedLines, setPausedLines] = useState<TerminalLine[] | null>(null);
  const previousOffsetRef = useRef(0);

  function handleScroll(offset: number, maxOffset: number) {
    if (maxOffset - offset <= END_TOLERANCE_PX) setPausedLines(null);
    else if (offset < previousOffsetRef.current) setPausedLines(pausedLines ?? latestLines);
    previousOffsetRef.current = offset;
  }

  return {
    lines: pausedLines ?? latestLines,
    isFollowing: pausedLines === null,
    resumeFollowing: () => setPausedLines(null),
    handleScroll,
  };
}
