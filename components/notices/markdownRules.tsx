import { Platform, Text as NativeText, View, type TextStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { t } from '@/i18n/i18n';
import { Text, type TextVariant } from '../common/Text';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownTable } from './MarkdownTable';

const MONOSPACE: TextStyle = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 14 };

const VARIANTS_BY_BLOCK_TYPE: Record<string, TextVariant> = {
  heading1: 'heading',
  heading2: 'section',
  heading3: 'strong',
  heading4: 'strong',
  heading5: 'strong',
  heading6: 'strong',
  th: 'action',
};

const ALIGNMENT_CLASSES: Record<string, string> = {
  'text-align:center': 'text-center',
  'text-align:right': 'text-right',
};

function createBlockRule(className: string): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <View key={node.key} className={className}>
        {children}
      </View>
    );
  };
}

/** A span inherits the size and colour of the text around it. */
function createSpanRule(className: string): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <NativeText key={node.key} className={className}>
        {children}
      </NativeText>
    );
  };
}

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  return list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + item.index}.` : '•';
}

function countColumns(table: ASTNode): number {
  const headerRow = table.children[0]?.children[0];
  return headerRow?.children.length ?? 1;
}

const renderHeading = createBlockRule('-mb-1 mt-2');
const renderList = createBlockRule('gap-1.5');
const renderTableCell = createBlockRule('flex-1 px-3 py-2.5');

const renderCodeBlock: RenderFunction = (node) => (
  <View key={node.key} className="rounded-2xl bg-field p-3.5">
    <Text selectable style={MONOSPACE}>
      {node.content.trimEnd()}
    </Text>
  </View>
);

/** Replaces the library's rules, whose colours are fixed for a light page. The third parameter lists ancestors. */
export const MARKDOWN_RULES: RenderRules = {
  body: createBlockRule('gap-3.5'),
  paragraph: createBlockRule(''),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  hr: createBlockRule('my-1 h-px bg-border'),
  blockquote: createBlockRule('gap-2 rounded-r-2xl border-l-4 border-primary bg-primary-soft px-3.5 py-3'),
  code_block: renderCodeBlock,
  fence: renderCodeBlock,

  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-1.5">
      <Text variant="strong" color="primary" className="min-w-[18px] text-center">
        {getListMarker(node, list)}
      </Text>
      <View className="flex-1 gap-1.5">{children}</View>
    </View>
  ),

  table: (node, children) => (
    <MarkdownTable key={node.key} columnCount={countColumns(node)}>
      {children}
    </MarkdownTable>
  ),
  thead: createBlockRule('-mt-px bg-field'),
  tbody: createBlockRule(''),
  tr: createBlockRule('flex-row border-t border-border'),
  th: renderTableCell,
  td: renderTableCell,

  textgroup: (node, children, [block]) => (
    <Text
      key={node.key}
      selectable
      role={block?.type.startsWith('heading') ? 'heading' : undefined}
      variant={VARIANTS_BY_BLOCK_TYPE[block?.type ?? '']}
      className={ALIGNMENT_CLASSES[block?.attributes?.style]}
    >
      {children}
    </Text>
  ),
  text: (node) => node.content,
  softbreak: () => '\n',
  strong: createSpanRule('font-bold'),
  em: createSpanRule('font-italic'),
  s: createSpanRule('line-through'),
  code_inline: (node) => (
    <NativeText key={node.key} className="bg-field" style={MONOSPACE}>
      {node.content}
    </NativeText>
  ),
  link: (node, children) => (
    <MarkdownLink key={node.key} url={node.attributes.href} hasLabel={node.markup === ''}>
      {children}
    </MarkdownLink>
  ),
  image_description: ({ key, content: description }) => (
    <NativeText key={key} className="font-italic">
      {description ? t('notices.image', { description }) : t('notices.imageWithoutDescription')}
    </NativeText>
  ),
};
