import {isCollection, parseDocument, visit} from 'yaml';

// A delimited value may contain complete quotations. Since ’ is also the
// apostrophe, a single-quoted value must close before the next key or list item.
const DOUBLE_QUOTED_VALUE = '“(?:[^“”]|“[^“”]*”)*”';
const SINGLE_QUOTED_VALUE = String.raw`‘(?:[^‘\n]|‘[^‘’]*’|\n(?!\s*(?:-|\w+:)\s))*?’`;
const QUOTED_VALUE = `^(?:${DOUBLE_QUOTED_VALUE}|${SINGLE_QUOTED_VALUE})`;
const BLOCK_VALUE_PATTERN = new RegExp(
  String.raw`${QUOTED_VALUE}(?=[ \t]*(?:[\r\n#]|$))`,
);
const FLOW_VALUE_PATTERN = new RegExp(String.raw`${QUOTED_VALUE}(?=\s*[,\]}])`);

/**
 * Rewrites curly quotes that enclose a whole value as YAML's own delimiters,
 * since editors with smart punctuation type them. Quotations within a value,
 * a quoted string or a block scalar are left unchanged.
 */
export function straightenQuoteDelimiters(source: string): string {
  let result = '';
  let offset = 0;

  visit(parseDocument(source), {
    Scalar(_key, node, ancestors) {
      const start = node.range?.[0];
      if (start === undefined || start < offset) {
        return;
      }
      const isInFlow = ancestors.some(
        ancestor => isCollection(ancestor) && ancestor.flow,
      );
      const pattern = isInFlow ? FLOW_VALUE_PATTERN : BLOCK_VALUE_PATTERN;
      const quotedValue = pattern.exec(source.slice(start))?.[0];
      if (quotedValue !== undefined) {
        const text = quotedValue
          .slice(1, -1)
          .replaceAll('’’', '’')
          .replaceAll("'", "''");
        result += `${source.slice(offset, start)}'${text}'`;
        offset = start + quotedValue.length;
      }
    },
  });

  return result + source.slice(offset);
}
