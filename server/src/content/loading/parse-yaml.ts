import {LineCounter, parseDocument, visit, type Document} from 'yaml';
import {straightenQuoteDelimiters} from './quote-delimiters.ts';

interface SyntaxIssue {
  offset: number;
  message: string;
}

type YamlResult = {data: unknown} | {line: number; cause: string};

/** Finds unquoted text that YAML would read as a comment or an alias. */
function findUnquotedText(document: Document): SyntaxIssue[] {
  const issues: SyntaxIssue[] = [];
  visit(document, {
    Scalar(_key, {type, comment, range}) {
      if (type === 'PLAIN' && comment && !comment.startsWith(' ')) {
        issues.push({
          offset: range?.[0] ?? 0,
          message: 'text that contains " #" needs quotes',
        });
      }
    },
    Alias(_key, alias) {
      if (!alias.resolve(document)) {
        issues.push({
          offset: alias.range?.[0] ?? 0,
          message: 'text that starts with "*" needs quotes',
        });
      }
    },
  });
  return issues;
}

/** Returns the data, or the first syntax error, since later ones often follow from it. */
export function parseYaml(source: string): YamlResult {
  const lineCounter = new LineCounter();
  const document = parseDocument(
    straightenQuoteDelimiters(source.replaceAll('\u00A0', ' ')),
    {
      lineCounter,
      prettyErrors: false,
    },
  );
  const parserIssues = [...document.errors, ...document.warnings].map(
    ({code, message, pos}) => ({
      offset: pos[0],
      message:
        code === 'BLOCK_AS_IMPLICIT_KEY'
          ? 'text that contains ": " needs quotes, or the next line is indented too far'
          : message,
    }),
  );

  const [issue] = [...parserIssues, ...findUnquotedText(document)];
  if (issue) {
    return {
      line: lineCounter.linePos(issue.offset).line,
      cause: `invalid YAML: ${issue.message}`,
    };
  }
  return {data: document.toJS()};
}
