import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { copyText } from '../../../shared/sharing/copyText';
import { useOperator } from '../hooks/useOperator';

/** A row that writes to the operator. It appears once the address has loaded. */
export function OperatorContact({ title }: { title: string }) {
  const { t } = useTranslation('auth');
  const contactEmail = useOperator().data?.contactEmail;

  function composeEmail(address: string) {
    // `openURL` rejects on a device with no mail app.
    Linking.openURL(`mailto:${address}`).catch(() => copyText(address, t('addressCopied')));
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
        onPress={() => composeEmail(contactEmail)}
      />
    </Card>
  );
}
