import { render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';
import Svg, { ClipPath, Line, Text as SvgText } from 'react-native-svg';
import '@/contexts/language';
import { Markdown } from './markdown';
import * as engine from './typeset';
import { loadTypesetter } from './typesetter';

jest.mock('./typeset', () => {
  // All that React Native gives a library to read as it loads.
  globalThis.navigator = { product: 'ReactNative' };
  return { typeset: jest.fn(jest.requireActual('./typeset').typeset) };
});
beforeAll(loadTypesetter);

const onCopy = jest.fn();
const view = (text, streaming = false) => <Markdown text={text} streaming={streaming} onCopy={onCopy} />;
const formulas = () => screen.queryAllByRole('img').map(({ props }) => props['aria-label']);
const scrollers = () => screen.UNSAFE_queryAllByType(ScrollView);

test('each kind of formula is typeset, and a screen reader gets its source', () => {
  render(view('So \\(x^2\\) and $a = 2$ cost $5:\n\\[\\sqrt{y}\\]\n$$\\frac{1}{2}$$'));
  expect(formulas()).toEqual(['x^2', 'a = 2', '\\sqrt{y}', '\\frac{1}{2}']);
  expect(screen.getByLabelText('So x^2 and a = 2 cost $5:')).toBeOnTheScreen();
  expect(scrollers()).toHaveLength(2);
});

test('a formula in a line sits on the baseline, and grows with the text size', () => {
  render(view('\\(y_1\\)'));
  const { width, depth } = engine.typeset({ tex: 'y_1', display: false });
  const em = 17 * 1.1 * Dimensions.get('window').fontScale;
  expect(StyleSheet.flatten(screen.getByRole('img').props.style)).toMatchObject({
    width: expect.closeTo(width * em),
    transform: [{ translateY: expect.closeTo(depth * em) }],
  });
});

test.each(['a + '.repeat(40) + 'b', '\\begin{pmatrix} 1 \\\\ 2 \\end{pmatrix}'])(
  'the wide or tall formula %j gets a line of its own, which scrolls, with its full stop',
  (tex) => {
    render(view(`Take \\(${tex}\\). Then on`));
    expect(scrollers()).toHaveLength(1);
    expect(screen.getByText('.')).toBeOnTheScreen();
    expect(screen.getByText('Then on')).toBeOnTheScreen();
  },
);

test.each([
  '\\(\\frac{1\\)',
  '$$\\nosuchcommand{x}$$',
  '\\(\\href{https://example.com}{x}\\)',
  '\\(\\def\\a{\\a\\a}\\a\\)',
  '\\(\\rule{1em}{9999em}\\)',
  `\\(${'x+'.repeat(900)}1\\)`,
])('one that does not parse, or is too large, shows its source (%#)', (source) => {
  render(view(source));
  expect(formulas()).toEqual([]);
  expect(screen.getByText(source)).toBeOnTheScreen();
});

test("one formula's macros do not reach the next", () => {
  render(view('\\(\\newcommand{\\mine}{z}\\mine\\) \\(\\mine\\)'));
  expect(formulas()).toHaveLength(1);
});

test('a percent sign does not cut a formula short', () => {
  const widthOf = (tex) => engine.typeset({ tex, display: false }).width;
  expect(widthOf('5% + 1')).toBe(widthOf('5\\% + 1'));
});

test('a tag, the rules of an array, a stretched bar and foreign letters need no style sheet or nested drawing', () => {
  render(view('$$\\left|\\begin{array}{c|c} 1 & 2 \\\\ 3 & 4 \\\\ 5 & \\text{图书} \\end{array}\\right| \\tag{1}$$'));
  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(1);
  expect(screen.UNSAFE_getAllByType(ClipPath)).toHaveLength(2);
  expect(screen.UNSAFE_getByType(Line).props.strokeWidth).toBe(70);
  expect(screen.UNSAFE_getByType(SvgText).props.children).toBe('图书');
});

test('no formula is typeset twice, or before its end, through a stream and a second showing', () => {
  const text = 'So \\(p^7\\), \\(\\bad\\) and \\(p^7\\):\n\\[\nq_7\n\\]\n\n| a |\n|-|\n| $r^7$ |\n| more |';
  engine.typeset.mockClear();
  render(view('', true));
  for (let end = 1; end <= text.length; end++) screen.rerender(view(text.slice(0, end), true));
  render(view(text));
  expect(engine.typeset.mock.calls.map(([{ tex }]) => tex)).toEqual(['p^7', '\\bad', 'q_7', 'r^7']);
});
