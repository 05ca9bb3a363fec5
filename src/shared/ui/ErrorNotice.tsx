import type { ReactElement } from 'react';

import { describeError } from '../api/describeError';
import { Notice } from './Notice';

/** Explains a failed mutation. Renders nothing while `error` is null. */
export const ErrorNotice = ({ error }: { error: Error | null }): ReactElement | null =>
  error && <Notice tone="danger" message={describeError(error)} />;
