import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { OPEN_ROUTES, PATHS, type RouteName, type Routes } from '../../utils/routes';
import { Gate } from './Gate';
import { SCREENS } from './screens';

const Stack = createStackNavigator<Routes>();

const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Home', screens: PATHS },
};

export function Navigator() {
  const { scheme, colors } = useTheme();
  const { words, direction } = useWords();
  const still = useReducedMotion() || Platform.OS === 'web';
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      direction={direction}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      // One title everywhere, so that the browser's history says nothing of a letter.
      documentTitle={{ formatter: () => words.common.appName }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation: still ? 'none' : 'default' }}
        screenLayout={({ route, children }) => (OPEN_ROUTES.includes(route.name) ? children : <Gate>{children}</Gate>)}
      >
        {(Object.keys(SCREENS) as RouteName[]).map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
