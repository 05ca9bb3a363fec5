import Newspaper from 'lucide-react-native/icons/newspaper';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import type { ThemeCategory } from '../../shared/api/generated/api.schemas';
import { deriveBadgeStyle, ShapeBadge } from '../../shared/ui/ShapeBadge';

const CATEGORY_ICONS = { drugClass: Pill, drugNews: Newspaper };

export const ThemeBadge = ({
  themeId,
  category,
}: {
  themeId: string;
  category: ThemeCategory;
}): ReactElement => <ShapeBadge {...deriveBadgeStyle(themeId)} icon={CATEGORY_ICONS[category]} />;
