import { fontSize } from '@tinwire/theme';
import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../../constants/theme';
import { typography } from '../../constants/typography';
import { Text } from '../ui';

interface ProseProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  /** Backticks enclose code. */
  text: string;
}

export function Prose({ text, ...props }: ProseProps) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {text.split('`').map((part, index) => (
        <NativeText key={index} style={index % 2 === 1 && styles.code}>
          {part}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createStyles((palette) => ({
  code: {
    fontFamily: typography.code.fontFamily,
    fontSize: fontSize.sm,
    color: palette.textPrimary,
  },
}));
