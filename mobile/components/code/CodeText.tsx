import { highlightLine } from '@tinwire/language';
import { getSyntaxColors } from '@tinwire/theme';
import { Fragment, type ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';
import { usePalette } from '../../constants/theme';
import { Text } from '../ui';

interface CodeTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'variant'> {
  code: string;
}

/** Tin source with syntax colours, as one text element. */
export function CodeText({ code, ...props }: CodeTextProps) {
  return (
    <Text variant="code" {...props}>
      {code.split('\n').map((line, index) => (
        <Fragment key={index}>
          {index > 0 && '\n'}
          <CodeLine line={line} />
        </Fragment>
      ))}
    </Text>
  );
}

function CodeLine({ line }: { line: string }) {
  const syntaxColors = getSyntaxColors(usePalette());
  const spans = highlightLine(line);
  return (
    <>
      {spans.map(({ from, to, kind }, index) => (
        <Fragment key={from}>
          {line.slice(spans[index - 1]?.to, from)}
          <NativeText style={{ color: syntaxColors[kind] }}>{line.slice(from, to)}</NativeText>
        </Fragment>
      ))}
      {line.slice(spans.at(-1)?.to)}
    </>
  );
}
