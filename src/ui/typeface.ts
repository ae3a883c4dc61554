import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import type { Weight } from './tokens';

/** Each weight is a family of its own, since Android cannot choose among loaded faces. */
export const faceOf = (weight: Weight): string => `Atkinson${weight}`;

export const loadTypefaces = (): Promise<void> =>
  loadAsync({
    [faceOf(400)]: AtkinsonHyperlegibleNext_400Regular,
    [faceOf(700)]: AtkinsonHyperlegibleNext_700Bold,
    [faceOf(800)]: AtkinsonHyperlegibleNext_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
