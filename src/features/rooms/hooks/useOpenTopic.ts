import { useNavigation } from '@react-navigation/native';
import { openRoute } from '../../../shared/navigation/openRoute';

/** Returns a function that opens a room's topic, or goes back if the room was opened from it. */
export function useOpenTopic(): (topicId: string) => void {
  const navigation = useNavigation();
  return (topicId) => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const params: { topicId?: string } = previousRoute?.params ?? {};
    if (previousRoute?.name === 'Topic' && params.topicId === topicId) {
      navigation.goBack();
    } else {
      openRoute(`/topics/${topicId}`);
    }
  };
}
