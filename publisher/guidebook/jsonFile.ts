import { findNodeAtLocation, getNodeValue, parseTree } from 'jsonc-parser';
import type { JSONPath, Node, ParseError } from 'jsonc-parser';
import type { Reporter } from './reporter';
import { textOf, type SourceFile } from './sourceFolder';
import { excerpt } from './spelling';

export interface JsonFile {
  value: unknown;
  /** Reports on the line of an entry, with its path as the column. */
  at(path: JSONPath): Reporter;
}

/** Reads JSON as people edit it: comments and trailing commas do no harm. */
export function readJsonFile(file: SourceFile, reporter: Reporter): JsonFile | undefined {
  const text = textOf(file);
  const lineOf = (offset: number) => text.slice(0, offset).split(/\r\n?|\n/).length;
  const faults: ParseError[] = [];
  const tree = treeOf(text, faults);
  if (!tree || faults.length > 0) {
    reporter.at({ row: lineOf(faults[0]?.offset ?? 0) }).error({
      de: 'Das ist kein gültiges JSON. Prüfe in dieser Zeile und davor Kommas, Klammern und Anführungszeichen (nur gerade: "). Zahlen brauchen einen Dezimalpunkt.',
      en: 'This is not valid JSON. On this line and the one before, check commas, brackets and quotation marks (straight ones only: "). Numbers take a decimal point.',
    });
    return undefined;
  }
  for (const key of repeatedKeys(tree)) {
    const name = excerpt(String(key.value));
    reporter.at({ row: lineOf(key.offset), column: name }).error({
      de: `„${name}“ kommt zweimal vor. Lösche einen der beiden Einträge.`,
      en: `"${name}" appears twice. Delete one of the two entries.`,
    });
  }
  return {
    value: getNodeValue(tree),
    at(path) {
      const node = findNodeAtLocation(tree, path);
      return reporter.at({ row: node && lineOf(node.offset), column: path.join('.') || undefined });
    },
  };
}

function treeOf(text: string, faults: ParseError[]): Node | undefined {
  try {
    return parseTree(text, faults, { allowTrailingComma: true });
  } catch {
    // Endless nesting overflows the parser's stack.
    return undefined;
  }
}

function repeatedKeys({ type, children = [] }: Node): Node[] {
  const keys = type === 'object' ? children.map((property) => property.children![0]!) : [];
  const lastOfName = new Map(keys.map((key) => [key.value, key]));
  const overridden = keys.filter((key) => lastOfName.get(key.value) !== key);
  return [...overridden, ...children.flatMap(repeatedKeys)];
}
