import { t } from 'i18next';
import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { Text, type TextProps } from './Text';
import { showToast } from './toast/toastStore';

const webUrlPattern = /^https?:\/\//i;

function openUrl(url: string) {
  Linking.openURL(url).catch(() => showToast(t('common:linkFailed'), { tone: 'error' }));
}

/** Shows a user's text. Only http and https URLs become links; everything else stays text. */
export function LinkedText({ children, ...props }: TextProps & { children: string }) {
  const tokens = useMemo(() => tokenize(children), [children]);

  return (
    <Text {...props}>
      {tokens.map(({ v: value, isLink }, index) =>
        isLink && webUrlPattern.test(value) ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            color="primary"
            className="underline"
            onPress={() => openUrl(value)}
          >
            {value}
          </Text>
        ) : (
          value
        ),
      )}
    </Text>
  );
}
