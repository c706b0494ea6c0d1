import assert from 'node:assert/strict';
import { textOf, titleOf } from './html.ts';

Deno.test('inline tags break no line, and paragraphs, items and cells do', () => {
  assert.equal(
    textOf(
      '<h2>Aim</h2><p>By 31<sup>st</sup>\n<b>July</b>,&nbsp;<a href="/x">see</a></p><ul><li>One<li>Two</ul>',
    ),
    'Aim\nBy 31st July, see\nOne\nTwo',
  );
  assert.equal(textOf('<table><tr><td>5</td><td>10</td></tr></table>'), '5\n10');
});

Deno.test('no footnote mark, power or struck-out text changes a figure', () => {
  assert.equal(
    textOf('6.5<sup>1</sup> per cent of 40 km<sup><span class="s9">2</span></sup>'),
    '6.5¹ per cent of 40 km²',
  );
  assert.equal(
    textOf('in 2025<sup><a href="#F3">3</a></sup> and 2026<a href="#F4"><sup>4</sup></a>'),
    'in 2025 and 2026',
  );
  assert.equal(textOf('₹<del>10</del>20 lakh'), '₹20 lakh');
});

Deno.test('scripts and styles are left out, and markup that is quoted stays text', () => {
  assert.equal(
    textOf('<script>run()</script><style>p{}</style><p>Use &lt;img src=x onerror=run()&gt;</p>'),
    'Use <img src=x onerror=run()>',
  );
  assert.equal(
    titleOf('Loans < 5% and the <script>run()</script> tag'),
    'Loans < 5% and the <script>run()</script> tag',
  );
});
