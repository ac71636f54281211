import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import { HeaderBand, HeaderTitle, type HeaderText } from './HeaderBand';

interface DetailHeaderProps extends HeaderText {
  /** `IconButton`s of the `header` variant. */
  actions?: ReactNode;
}

export function DetailHeader({ actions, ...text }: DetailHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderBand radius={16}>
      <IconButton
        icon="chevron-back"
        label="Back"
        variant="header"
        onPress={() => navigation.goBack()}
      />
      <HeaderTitle {...text} />
      {actions}
    </HeaderBand>
  );
}
