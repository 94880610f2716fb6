import { useNavigation, type NavigationProp } from '@react-navigation/native';

export type TabParamList = {
  Browser: undefined;
  Devices: undefined;
  Rules: undefined;
  Settings: undefined;
};

/** Returns a function that switches to a tab. The tab keeps its open screens. */
export function useOpenTab(): (name: keyof TabParamList) => void {
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  return (name) => navigation.navigate(name);
}
