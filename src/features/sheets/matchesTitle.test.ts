import { matchesTitle } from './matchesTitle';

const TITLE = 'β-bloquants et Œdème: héparine/AVK';

it.each(['bloq', 'HEPAR', 'oedeme', 'avk hép', 'β', '(avk)'])('matches %s', (searchText) => {
  expect(matchesTitle(TITLE, searchText)).toBe(true);
});

it.each(['parine', 'avk statine', '.*'])('does not match %s', (searchText) => {
  expect(matchesTitle(TITLE, searchText)).toBe(false);
});
