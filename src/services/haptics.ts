import * as Haptics from 'expo-haptics';

export interface HapticsService {
  playStep(): void;
  playSuccess(): void;
}

export const deviceHaptics: HapticsService = {
  playStep: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
