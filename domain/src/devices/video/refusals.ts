import type { Bilingual } from '../../common/language';
import { Refusal } from '../../common/refusal';

/** Why a camera gave no picture. None of these quotes its address. */
const CAMERA_FAULTS = {
  camera_address_invalid: {
    zh: '请填写以 rtsp:// 或 http:// 开头的视频流地址。密码中的 #、/、?、% 请分别写成 %23、%2F、%3F、%25。',
    en: 'Give a stream address that starts with rtsp:// or http://. In a password, write # / ? % as %23 %2F %3F %25.',
  },
  camera_name_unknown: {
    zh: '找不到该主机名。请检查拼写，或改用摄像头的 IP 地址。',
    en: "That host name was not found. Check its spelling, or use the camera's IP address.",
  },
  camera_not_allowed: {
    zh: '该地址不在本单位获准使用的摄像头网段内。请联系系统运维人开通。',
    en: "This address is outside your organisation's camera networks. Ask the operator to grant its network.",
  },
  camera_unreachable: {
    zh: '无法连接摄像头。请检查电源、网络、地址和端口。',
    en: 'The camera cannot be reached. Check its power, network, address and port.',
  },
  camera_password_wrong: {
    zh: '已连上摄像头，但用户名或密码不正确。',
    en: 'The camera answered, but refused the user name or password.',
  },
  camera_path_wrong: {
    zh: '已连上摄像头，但该路径下没有视频流。请核对端口后面的部分。',
    en: 'The camera answered, but has no stream at that path. Check the part after the port.',
  },
  camera_redirects: {
    zh: '该地址会跳转到别处。请直接填写视频流的最终地址。',
    en: "This address redirects elsewhere. Give the stream's own address.",
  },
  camera_no_video: {
    zh: '该地址有响应，但没有可播放的视频。支持 RTSP（H.264、H.265）和 HTTP MJPEG。',
    en: 'This address answered, but sent no video. RTSP (H.264 or H.265) and HTTP MJPEG work.',
  },
  ffmpeg_missing: {
    zh: '服务器未安装 ffmpeg，无法读取摄像头。请联系系统运维人。',
    en: 'The server cannot read cameras, because ffmpeg is not installed. Tell the operator.',
  },
} satisfies Record<string, Bilingual>;

export type CameraFault = keyof typeof CAMERA_FAULTS;

export class CameraRefusal extends Refusal {
  constructor(readonly fault: CameraFault) {
    super(422, fault, CAMERA_FAULTS[fault], 'cameraUrl');
  }
}

/** Someone has to change a setting first. Trying a wrong password again can lock a camera. */
export function needsAPerson(code: string): boolean {
  const mayPass = [
    'camera_unreachable',
    'camera_name_unknown',
    'camera_path_wrong',
    'camera_no_video',
  ];
  return code in CAMERA_FAULTS && !mayPass.includes(code);
}

export const tooManyRelays = (most: number): Refusal =>
  new Refusal(429, 'too_many_cameras', {
    zh: `服务器最多同时转播 ${most} 路摄像头，现已占满。有人停止观看后即可打开。`,
    en: `The server is showing as many cameras as it can at once (${most}). This one opens when another is closed.`,
  });

export const tooManyTests = (): Refusal =>
  new Refusal(429, 'too_many_tests', {
    zh: '正在测试其他摄像头，请几秒后再试。',
    en: 'Other cameras are being tested. Try again in a few seconds.',
  });

export const linkRefused = (): Refusal =>
  new Refusal(403, 'link_refused', {
    zh: '此视频链接已失效，请重新打开设备。',
    en: 'This video link no longer works. Open the device again.',
  });
