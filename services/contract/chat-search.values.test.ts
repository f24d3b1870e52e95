import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findHit, matches, snippetOf, termsOf } from './chat-search.values';

test('a hit is placed in the text as it was written, though folding changes lengths', () => {
  const text = 'ﬃ ß 🦊 Die Straße, cafe\u0301!';
  const hitOf = (query) => {
    const { start, end } = findHit(text, termsOf(query));
    return text.slice(start, end);
  };
  expect(['STRASSE', 'café', '🦊', 'die strasse', 'strasse die'].map(hitOf)).toEqual([
    'Straße',
    'cafe\u0301',
    '🦊',
    'Die Straße',
    'Straße',
  ]);
});

test('a snippet starts at a word shortly before the hit', () => {
  const snippet = snippetOf(`${'before '.repeat(500)}a Teapot ${'after '.repeat(500)}`, ['teapot']);
  expect(snippet).toMatch(/^…(before ){1,4}a Teapot after .{90,110}…$/);
});

test('any word of any text is found in it, and in a well-formed snippet', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 150, size: 'max' });
  const holds = fc.property(anyText, fc.string({ unit: 'grapheme', minLength: 1 }), anyText, (before, word, after) => {
    const terms = termsOf(word.normalize('NFD'));
    fc.pre(terms.length === 1);
    const snippet = snippetOf(`${before} ${word} ${after}`, terms);
    expect([matches(snippet, terms), snippet.isWellFormed()]).toEqual([true, true]);
  });
  fc.assert(holds, { seed: 14 });
});
