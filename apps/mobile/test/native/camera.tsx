// expo-camera, with Expo's own permission hook over what the system would answer.
import { createPermissionHook, PermissionStatus } from 'expo-modules-core';
import { View } from 'react-native';

export const permission = { granted: true };

async function answer() {
  const { granted } = permission;
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  return { granted, status, canAskAgain: granted, expires: 'never' as const };
}

export const useCameraPermissions = createPermissionHook({ getMethod: answer, requestMethod: answer });

export const CameraView = (props) => <View testID="camera" {...props} />;
