import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { BLAME } from '../support/blame';

function textsIn(file) {
  const texts = [];
  (function collect(node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
      texts.push(node.text);
    node.forEachChild(collect);
  })(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return texts;
}

test('no screen, in any state, has a word of blame', () => {
  const texts = ['app', 'components', 'lib', 'store', 'supabase/functions/_shared/study']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(textsIn);
  expect(texts).toContain('Start session');
  expect(texts.filter((text) => BLAME.test(text))).toEqual([]);
});
