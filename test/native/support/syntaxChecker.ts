import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

import { getPackageDirectory } from './repository';

await Parser.init();

/** The Kotlin grammar of tree-sitter-wasms is an old one that rejects valid code. */
function getGrammarPath(grammarName) {
  const directory =
    grammarName === 'kotlin'
      ? getPackageDirectory('@tree-sitter-grammars/tree-sitter-kotlin')
      : path.join(getPackageDirectory('tree-sitter-wasms'), 'out');
  return path.join(directory, `tree-sitter-${grammarName}.wasm`);
}

/** The grammar has no preprocessor, so the macros that produce declarations are expanded here. */
function expandObjectiveCMacros(source) {
  return source
    .replaceAll(/RCT_EXPORT_METHOD\(([^{]*)\)(\s*\{)/g, '- (void)$1$2')
    .replaceAll(/RCT_EXPORT_BLOCKING_SYNCHRONOUS_METHOD\(([^{]*)\)(\s*\{)/g, '- (id)$1$2')
    .replaceAll(/RCT_EXPORT_MODULE\(\w*\);?/g, '')
    .replaceAll(/typedef NS_ENUM\(\w+, *(\w+)\)(\s*\{[^}]*\})/g, 'typedef enum$2 $1');
}

/** After `if let value = try await call()`, the grammar takes the body for a trailing closure. */
function removeSwiftAwait(source) {
  return source.replaceAll(/(\btry[?!]? )await /g, '$1');
}

const PREPROCESSOR_BY_GRAMMAR = { objc: expandObjectiveCMacros, swift: removeSwiftAwait };

function listErrorNodes(node) {
  if (!node.hasError) return [];
  const errorNodes = node.children.flatMap(listErrorNodes);
  return errorNodes.length > 0 ? errorNodes : [node];
}

/**
 * Resolves with a function that lists the syntax errors of a source text. `grammarName` is one of
 * the package tree-sitter-wasms. Names and types are not checked, because that needs an SDK.
 */
export async function createSyntaxChecker(grammarName) {
  const grammar = await Language.load(getGrammarPath(grammarName));
  const parser = new Parser().setLanguage(grammar);
  return function findSyntaxErrors(source) {
    const { rootNode } = parser.parse(PREPROCESSOR_BY_GRAMMAR[grammarName]?.(source) ?? source);
    const lines = source.split('\n');
    return listErrorNodes(rootNode).map(
      ({ startPosition: { row } }) => `line ${row + 1}: ${lines[row].trim()}`,
    );
  };
}
