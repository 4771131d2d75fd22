import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';
import { createStyles, spacing, useScheme } from '../../constants/theme';
import { typography } from '../../constants/typography';
import { CodeText } from '../code/CodeText';
import { Text } from '../ui';

type RenderCode = (code: string, language?: string) => ReactNode;

/** A model's text is untrusted: an image becomes its description, and a link becomes plain text. */
class InertRenderer extends Renderer {
  private readonly renderCode: RenderCode;

  constructor(renderCode: RenderCode) {
    super();
    this.renderCode = renderCode;
  }

  override image(_uri: string, description = '') {
    return <Text key={this.getKey()}>{description}</Text>;
  }

  override linkImage(_href: string, uri: string, description?: string) {
    return this.image(uri, description);
  }

  override link(children: string | ReactNode[], _href: string, style?: TextStyle) {
    return this.text(children, style);
  }

  override code(code: string, language?: string) {
    return <Fragment key={this.getKey()}>{this.renderCode(code, language)}</Fragment>;
  }

  override codespan(code: string) {
    return <CodeText key={this.getKey()} code={code} style={styles.inlineCode} />;
  }

  override listItem(children: ReactNode[]) {
    return <View style={styles.itemContent}>{children}</View>;
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _style: unknown,
    _textStyle: unknown,
    firstNumber = 1,
  ) {
    return (
      <View key={this.getKey()} role="list" style={styles.list}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <Text color="textSecondary">{isOrdered ? `${firstNumber + index}.` : '•'}</Text>
            {item}
          </View>
        ))}
      </View>
    );
  }
}

interface MarkdownProps {
  text: string;
  /** Should be stable between renders, because a new function parses `text` again. */
  renderCode: RenderCode;
}

export function Markdown({ text, renderCode }: MarkdownProps) {
  const renderer = useMemo(() => new InertRenderer(renderCode), [renderCode]);
  const blocks = useMarkdown(text, {
    renderer,
    styles: useTokenStyles(),
    colorScheme: useScheme(),
  });
  return <View style={styles.blocks}>{blocks}</View>;
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm + 2 },
  inlineCode: { lineHeight: typography.body.lineHeight, fontWeight: '400' },
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  itemContent: { flex: 1, gap: spacing.sm },
});

const useTokenStyles = createStyles((palette) => {
  const text = { ...typography.body, color: palette.textPrimary };
  const heading = {
    ...text,
    ...typography.headline,
    marginVertical: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  return {
    text,
    em: text,
    li: text,
    strikethrough: text,
    strong: { ...text, fontWeight: '600' },
    link: { ...text, fontStyle: 'normal' },
    paragraph: { paddingVertical: 0 },
    blockquote: { borderLeftColor: palette.border, opacity: 1 },
    hr: { borderBottomColor: palette.border },
    table: { borderColor: palette.border },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
  };
});
