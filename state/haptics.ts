import * as Haptics from 'expo-haptics';

// Some devices have no motor, and nothing depends on the buzz.
const ignore = () => {};

export const haptics = {
  tick: () => void Haptics.selectionAsync().catch(ignore),
  drop: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
};
