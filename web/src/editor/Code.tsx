import { highlightLine } from '@tinwire/language';
import { Fragment } from 'react';

/** Tin source with syntax colours. */
export function Code({ source }: { source: string }) {
  return (
    <code>
      {source.split(/^/m).map((line, index) => (
        <CodeLine key={index} line={line} />
      ))}
    </code>
  );
}

function CodeLine({ line }: { line: string }) {
  const spans = highlightLine(line);
  return (
    <>
      {spans.map(({ from, to, kind }, index) => (
        <Fragment key={from}>
          {line.slice(spans[index - 1]?.to, from)}
          <span style={{ color: `var(--syntax-${kind})` }}>{line.slice(from, to)}</span>
        </Fragment>
      ))}
      {line.slice(spans.at(-1)?.to)}
    </>
  );
}
