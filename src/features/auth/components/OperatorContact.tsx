import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { getPlatform } from '../../../platform/platform';
import { Card } from '../../../shared/components/Card';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { showToast } from '../../../shared/components/toast/toastStore';
import { useOperator } from '../hooks/useOperator';

/** A row that writes to the operator. It appears once the address has loaded. */
export function OperatorContact({ title }: { title: string }) {
  const { t } = useTranslation('auth');
  const contactEmail = useOperator().data?.contactEmail;

  async function composeEmail(address: string) {
    try {
      await Linking.openURL(`mailto:${address}`);
    } catch {
      // The device has no mail app.
      await getPlatform().clipboard.copyText(address);
      showToast(t('addressCopied'));
    }
  }

  if (!contactEmail) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <SettingsRow
        icon="mail"
        title={title}
        subtitle={contactEmail}
        onPress={() => void composeEmail(contactEmail)}
      />
    </Card>
  );
}
