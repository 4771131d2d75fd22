import { checkScript } from '@tinwire/language';
import type { Chip, Locale } from '@tinwire/protocol';
import { useEffect, useMemo, useState } from 'react';
import { describeDiagnostic } from './problems';

const CHECK_DELAY_MS = 500;

function runCheck(content: string, chip: Chip) {
  return { content, diagnostics: checkScript(content, chip) };
}

/** Checks `content` at first, and then each time that it has stopped changing. */
export function useScriptCheck(content: string, chip: Chip, locale: Locale) {
  const [result, setResult] = useState(() => runCheck(content, chip));

  useEffect(() => {
    const timer = setTimeout(() => setResult(runCheck(content, chip)), CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [content, chip]);

  const problems = useMemo(
    () => result.diagnostics.map((diagnostic) => describeDiagnostic(diagnostic, locale)),
    [result, locale],
  );

  function checkNow(text = content) {
    const newResult = runCheck(text, chip);
    setResult(newResult);
    return newResult.diagnostics;
  }

  return { problems, checkedContent: result.content, checkNow };
}

export type ScriptCheck = ReturnType<typeof useScriptCheck>;
