import type { ListThemesParams, Quiz, Theme, ThemePage } from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Get a quiz.
 */
export const getQuiz = (id: string, options?: SecondParameter<typeof sendRequest<Quiz>>) => {
  return sendRequest<Quiz>({ url: `/quizzes/${id}`, method: 'GET' }, options);
};
/**
 * @summary List visible themes, newest week first.
 */
export const listThemes = (
  params?: ListThemesParams,
  options?: SecondParameter<typeof sendRequest<ThemePage>>,
) => {
  return sendRequest<ThemePage>({ url: `/themes`, method: 'GET', params }, options);
};
/**
 * @summary Get one visible theme.
 */
export const getTheme = (id: string, options?: SecondParameter<typeof sendRequest<Theme>>) => {
  return sendRequest<Theme>({ url: `/themes/${id}`, method: 'GET' }, options);
};
export type GetQuizResult = NonNullable<Awaited<ReturnType<typeof getQuiz>>>;
export type ListThemesResult = NonNullable<Awaited<ReturnType<typeof listThemes>>>;
export type GetThemeResult = NonNullable<Awaited<ReturnType<typeof getTheme>>>;
