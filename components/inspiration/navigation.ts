import { router } from 'expo-router';

export const returnToInspiration = (): void => router.dismissTo('/inspiration');
