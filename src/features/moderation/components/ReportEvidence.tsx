import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { getFirstName } from '../../../shared/format/users';
import type { ColorName } from '../../../shared/theme/tokens';
import { isSameContent } from '../isSameContent';
import { ReportedContent } from './ReportedContent';

interface FootnoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function Footnote({ icon, text, color = 'textTertiary' }: FootnoteProps) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color={color} />
      <Text variant="meta" color={color} numberOfLines={2} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** The snapshot in its context, and the current content if it differs. */
export function ReportEvidence({ detail }: { detail: Schema<'ReportDetail'> }) {
  const { t } = useTranslation('moderation');
  const { entry, context, current } = detail;
  const isEdited = current && !isSameContent(current, entry.snapshot);

  return (
    <>
      <Section title={t('detail.snapshot')}>
        <Card className="gap-3">
          {context.location ? (
            <Footnote
              icon="return-down-forward"
              text={t('detail.location', { location: context.location })}
            />
          ) : null}
          {entry.targetType === 'message' && (
            <Footnote icon="lock-closed-outline" text={t('detail.privateContext')} />
          )}
          {context.earlierLines.map((line, index) => (
            <View key={index} className="border-l-2 border-elevatedBackground pl-3">
              <Text variant="metaStrong" color={line.isByAuthor ? 'primary' : 'textTertiary'}>
                {line.isByAuthor ? getFirstName(entry.author) : t('detail.otherMember')}
              </Text>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={6}>
                {line.text}
              </Text>
            </View>
          ))}
          <ReportedContent content={entry.snapshot} isHighlighted />
          {!current && <Footnote icon="trash-outline" color="warning" text={t('detail.deleted')} />}
          {current && !isEdited && <Footnote icon="checkmark" text={t('detail.unchanged')} />}
        </Card>
      </Section>
      {isEdited && (
        <Section title={t('detail.current')}>
          <Card>
            <ReportedContent content={current} />
          </Card>
        </Section>
      )}
    </>
  );
}
