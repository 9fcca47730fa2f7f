import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../layout/DetailHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Replaces a target that was removed or is hidden from the user. */
export function UnavailableState(props: Partial<EmptyStateProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('states.unavailableTitle')}
      message={t('states.unavailableMessage')}
      action={{
        variant: 'secondary',
        label: t('actions.goBack'),
        onPress: () => navigation.goBack(),
      }}
      {...props}
    />
  );
}

export function UnavailableScreen() {
  return (
    <Screen header={<DetailHeader />}>
      <ScrollContent>
        <UnavailableState />
      </ScrollContent>
    </Screen>
  );
}
