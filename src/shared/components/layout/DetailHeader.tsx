import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';

interface DetailHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title and subtitle, for example with a `UserRow` or a `SearchField`. */
  children?: ReactNode;
  actions?: ReactNode;
  backIcon?: IconName;
  backLabel?: string;
  onBack?: () => void;
}

export function DetailHeader({
  title,
  subtitle,
  children,
  actions,
  backIcon = 'chevron-back',
  backLabel,
  onBack,
}: DetailHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar>
      <IconButton
        variant="plain"
        icon={backIcon}
        iconSize={26}
        label={backLabel ?? t('actions.back')}
        onPress={onBack ?? (() => navigation.goBack())}
        className="-ml-2.5 -mr-1.5"
      />
      <View className="flex-1">
        {children}
        {title ? (
          <Text
            role="heading"
            variant="rowTitleLarge"
            numberOfLines={1}
            className="max-w-full self-start"
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="meta" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </HeaderBar>
  );
}
