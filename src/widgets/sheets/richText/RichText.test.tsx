import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FONT_FAMILIES, TEXT_STYLES } from '../../../shared/tokens/typography';
import { RichText } from './RichText';

const renderHtml = (html) => render(<RichText html={html} />);

const buildTable = (columnCount) =>
  `<table><thead><tr>${'<th>Dose</th>'.repeat(columnCount)}</tr></thead>\n` +
  `<tbody>\n<tr>${'<td>5 mg</td>'.repeat(columnCount)}</tr>\n</tbody></table>`;

it('keeps clinical text unaltered', () => {
  renderHtml('<p>CrCl &lt;30 mL/min, ≥ 80, µg, β, 5*2 mg</p>');

  expect(screen.getByText('CrCl <30 mL/min, ≥ 80, µg, β, 5*2 mg')).toBeOnTheScreen();
});

it('styles a heading', () => {
  renderHtml('<h2>Dosing</h2>');

  expect(screen.getByText('Dosing')).toHaveStyle(TEXT_STYLES.heading);
});

it('selects bold by font family alone', () => {
  renderHtml('<p>Take <strong>with food</strong></p>');

  expect(screen.getByText('with food')).toHaveStyle({ fontFamily: FONT_FAMILIES.semiBold });
  expect(screen.getByText('with food')).not.toHaveStyle({ fontWeight: 'bold' });
});

it('keeps a line break between two numbers', () => {
  renderHtml('<p>Day 1<br>5 mg</p>');

  expect(screen.getByText('Day 1\n5 mg', { normalizer: (text) => text })).toBeOnTheScreen();
});

it.each([
  ['<p>10<sup>9</sup>/L</p>', '10⁹/L'],
  ['<p><strong>min<sup>-1</sup></strong></p>', 'min⁻¹'],
  ['<table><tr><td>B<sub>12</sub></td></tr></table>', 'B₁₂'],
])('shows %s as %s', (html, expectedText) => {
  renderHtml(html);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['sup', -1],
  ['sub', 1],
])('shifts %s text that has no Unicode form off the baseline', (tag, expectedSign) => {
  renderHtml(`<p>kg<${tag}>0.75</${tag}></p>`);

  const { transform } = screen.getByText('0.75').props.style.at(-1);
  expect(Math.sign(transform[0].translateY)).toBe(expectedSign);
});

it('numbers a list from its start attribute', () => {
  renderHtml('<ol start="9">\n<li>First</li>\n<li>Second</li>\n</ol>');

  expect(screen.root).toHaveTextContent('9.First10.Second');
});

it('does not count the items of a nested list', () => {
  renderHtml('<ol><li>A<ul><li>B</li></ul></li><li>C</li></ol>');

  expect(screen.root).toHaveTextContent('1.A•B2.C');
});

it.each([
  ['warning', 'Warning'],
  ['note', 'Note'],
])('labels a %s callout', (className, expectedLabel) => {
  renderHtml(`<aside class="${className}"><p>Avoid in pregnancy.</p></aside>`);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('says that a wide table scrolls sideways', () => {
  renderHtml(buildTable(12));

  expect(screen.getByText(/Swipe sideways/, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows a narrow table without the scroll hint', () => {
  renderHtml(buildTable(2));

  expect(screen.getAllByText('5 mg')).toHaveLength(2);
  expect(screen.queryByText(/Swipe sideways/, { includeHiddenElements: true })).toBeNull();
});

it('opens a link in another app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderHtml('<p>See <a href="https://example.org/smpc?a=1&amp;b=2">the SmPC</a></p>');

  await userEvent.press(screen.getByRole('link', { name: 'the SmPC' }));

  expect(openUrl).toHaveBeenCalledWith('https://example.org/smpc?a=1&b=2');
});
