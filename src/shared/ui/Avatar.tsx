import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { deriveBadgeStyle, ShapeBadge } from './ShapeBadge';

type AvatarProps = { userId: string | null; displayName: string | null; size?: number };

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export const Avatar = ({ userId, displayName, size = 40 }: AvatarProps): ReactElement => {
  if (userId === null || displayName === null) {
    return <ShapeBadge hue="indigo" shape="circle" icon={User} size={size} />;
  }
  return (
    <ShapeBadge hue={deriveBadgeStyle(userId).hue} shape="circle" size={size}>
      <AppText variant="labelBold" allowFontScaling={false}>
        {getInitials(displayName)}
      </AppText>
    </ShapeBadge>
  );
};
