import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDisplayName } from '@/api/account';
import { Avatar } from '@/components/ui/Avatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { discStyle } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { openPath } from '@/routes/open-path';
import { colors, sizes } from '@/theme/tokens';

import { HeaderBand, HeaderTitle, type HeaderText } from './HeaderBand';

interface TabHeaderProps extends HeaderText {
  icon: IconName;
  /** An `IconButton` of the `header` variant, before the initials. */
  actions?: ReactNode;
}

export function TabHeader({ icon, actions, ...text }: TabHeaderProps) {
  const name = useDisplayName();
  return (
    <HeaderBand radius={24}>
      <View style={[discStyle, { backgroundColor: colors.headerDisc }]}>
        <Icon name={icon} size={24} color={colors.onBrand} />
      </View>
      <HeaderTitle large {...text} />
      {actions}
      <Touchable aria-label="Profile" onPress={() => openPath('/profile')}>
        <Avatar name={name} size={sizes.target} onHeader />
      </Touchable>
    </HeaderBand>
  );
}
