import type { Device } from '@safety/domain/devices/views';
import type { ReactNode } from 'react';

export function CameraStill(_props: { device: Device; className?: string }): ReactNode {
  return null;
}

export function LiveView(_props: { device: Device }): ReactNode {
  return null;
}

export function TestCameraButton(_props: { cameraUrl: string; deviceId?: string }): ReactNode {
  return null;
}
