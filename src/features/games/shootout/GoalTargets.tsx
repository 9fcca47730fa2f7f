import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { PressableScale } from '../../../shared/components/PressableScale';
import { Text } from '../../../shared/components/Text';
import { type Direction, directions, labelRowHeight, type SceneGeometry } from './sceneGeometry';

const icons: Record<Direction, IconName> = {
  left: 'arrow-back',
  centre: 'arrow-up',
  right: 'arrow-forward',
};

interface GoalTargetsProps {
  geometry: SceneGeometry;
  isShooter: boolean;
  /** Once set, it is final. */
  choice?: Direction;
  onChoose: (direction: Direction) => void;
}

/** The three thirds of the goal as buttons, each with a label on the grass below it. */
export function GoalTargets({ geometry, isShooter, choice, onChoose }: GoalTargetsProps) {
  const { t } = useTranslation('games');
  const { goalLeft: left, goalTop: top, goalWidth: width, goalHeight } = geometry;

  return (
    <View
      className="absolute flex-row gap-1.5 px-2 pt-2"
      style={{ left, top, width, height: goalHeight + labelRowHeight }}
    >
      {directions.map((direction) => {
        const isChosen = direction === choice;
        const color = isChosen ? 'textOnPrimary' : 'textPrimary';
        return (
          <PressableScale
            key={direction}
            aria-label={t(`shootout.${isShooter ? 'shoot' : 'dive'}.${direction}`)}
            disabled={choice !== undefined}
            onPress={() => onChoose(direction)}
            className={clsx('flex-1 gap-3', choice && !isChosen && 'opacity-0')}
            aria-hidden={choice !== undefined && !isChosen}
          >
            <View
              className={clsx(
                'flex-1 items-center justify-center rounded-row border-2',
                isChosen ? 'border-primary bg-primaryStrong/35' : 'border-dashed border-primary/50',
              )}
            >
              {direction !== 'centre' && (
                <Icon name={isShooter ? 'locate' : 'hand-left'} size={28} color="primary" />
              )}
            </View>
            <View
              className={clsx(
                'h-8 flex-row items-center justify-center gap-1 rounded-full',
                isChosen ? 'bg-primary' : 'bg-backgroundInset/85',
              )}
            >
              <Icon name={isChosen ? 'checkmark' : icons[direction]} size={15} color={color} />
              <Text variant="metaStrong" color={color} maxFontSizeMultiplier={1.3}>
                {t(`shootout.directions.${direction}`)}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
