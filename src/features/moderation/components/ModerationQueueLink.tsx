import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useOpenReportCount } from '../hooks/useModerationQueries';

/** The row on a moderator's own profile, with the number of open reports. */
export function ModerationQueueLink() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const openReportCount = useOpenReportCount();
  return (
    <Card isPadded={false}>
      <SettingsRow
        icon="shield-checkmark"
        title={t('queue.title')}
        badgeCount={openReportCount}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </Card>
  );
}
