import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../shared/components/sheet/sheetContext';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { Text } from '../../../shared/components/Text';
import { getFirstName } from '../../../shared/format/users';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { useGameCommand } from '../hooks/useGameCommands';
import type { Game } from '../services/gamesApi';

function RulesSheet({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={t('rules.title')}>
      <Text color="textSecondary">{t(`rules.${game.type}`)}</Text>
      <Text color="textSecondary">{t('rules.clock', game.rules)}</Text>
      <Button variant="secondary" label={t('rules.close')} onPress={closeSheet} className="mt-3" />
    </Sheet>
  );
}

function ResignButton({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const isOnline = useIsOnline();
  const command = useGameCommand();

  async function confirmResignation() {
    const values = { name: getFirstName(game.opponent.user), points: game.rules.winPoints };
    const isConfirmed = await confirmAction({
      title: t('resign.title'),
      message: game.canAbandon ? t('resign.abandonMessage') : t('resign.message', values),
      confirmLabel: t('resign.action'),
      cancelLabel: t('resign.keepPlaying'),
      isDestructive: true,
    });
    if (isConfirmed) {
      command.mutate({ game, name: 'resign' });
    }
  }

  return (
    <IconButton
      icon="flag-outline"
      label={t('resign.action')}
      isDisabled={!isOnline || command.isPending}
      onPress={() => void confirmResignation()}
    />
  );
}

export function GameHeader({ game }: { game: Game | undefined }) {
  const { t } = useTranslation('games');
  if (!game) {
    return <DetailHeader title={t('title')} />;
  }
  return (
    <DetailHeader
      title={t(`names.${game.type}`)}
      subtitle={t('game.prize', { points: game.rules.winPoints })}
      actions={
        <>
          <IconButton
            icon="help"
            label={t('rules.title')}
            onPress={() => showSheet(<RulesSheet game={game} />)}
          />
          {game.state === 'active' && <ResignButton game={game} />}
        </>
      }
    />
  );
}
