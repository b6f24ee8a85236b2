// Every piece of text that the app, the emails and the exports can show, taken from the source's syntax tree.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const ROOT = path.resolve(__dirname, '../..');
const FOLDERS = ['core/src', 'server/src', 'mobile/app', 'mobile/src'];
// The configuration holds the words of the phone's permission prompts.
const FILES = ['mobile/app.config.ts'];

/** Stands for whatever is filled in at run time, which may be a medicine's name or an amount. */
const FILLED_IN = '{}';

/** A sentence is read whole, although the source may build it from a template, a sum or nested elements. */
function textOf(node: ts.Node): string | undefined {
  const filled = (part: ts.Node) => textOf(part) ?? FILLED_IN;
  if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) return node.text;
  if (ts.isJsxExpression(node)) return node.expression ? textOf(node.expression) : '';
  if (ts.isJsxElement(node)) return node.children.map(filled).join('');
  if (ts.isTemplateExpression(node)) {
    return (
      node.head.text + node.templateSpans.map((span) => filled(span.expression) + span.literal.text).join('')
    );
  }
  if (ts.isBinaryExpression(node) && node.operatorToken.kind === ts.SyntaxKind.PlusToken) {
    return filled(node.left) + filled(node.right);
  }
  return undefined;
}

export function textsIn(file: string, source: string) {
  const texts = new Set<string>();
  (function visit(node: ts.Node) {
    // An element that only lays out others would run their separate texts together.
    const isLayout =
      ts.isJsxElement(node) && !node.children.some((child) => ts.isJsxText(child) && child.text.trim());
    const text = isLayout ? undefined : textOf(node)?.replace(/\s+/g, ' ').trim();
    if (text) texts.add(text);
    node.forEachChild(visit);
  })(ts.createSourceFile(file, source, ts.ScriptTarget.Latest));
  return [...texts];
}

/** Each shipped source file by its path, the medication list among them. */
export function readSources() {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(tsx?|json)$/.test(name))
      .map((name) => `${folder}/${name.replaceAll(path.sep, '/')}`),
  );
  return new Map([...files, ...FILES].map((file) => [file, readFileSync(path.join(ROOT, file), 'utf8')]));
}
