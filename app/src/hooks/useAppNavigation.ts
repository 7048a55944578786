import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RouteName, Routes } from '../utils/routes';

export const useAppNavigation = () => useNavigation<StackNavigationProp<Routes>>();

export const useParams = <Name extends RouteName>() => useRoute<RouteProp<Routes, Name>>().params as Routes[Name];

export function useGoBack() {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));
}
