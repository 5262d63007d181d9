import { invalidInput, Refusal } from '../common/refusal';
import { MAX_MESSAGE_BYTES, MAX_MESSAGES_A_MINUTE, MAX_TYPES } from './model';

export const unknownDeviceKey = (): Refusal =>
  new Refusal(401, 'bad_device_key', {
    zh: '设备密钥无效、已更换，或设备已停用。',
    en: 'This device key is wrong or has been replaced, or the device is retired.',
  });

export const messageTooLarge = (): Refusal =>
  new Refusal(413, 'too_large', {
    zh: `设备消息最多 ${MAX_MESSAGE_BYTES} 字节。`,
    en: `A device's message can be at most ${MAX_MESSAGE_BYTES} bytes.`,
  });

export const tooManyMessages = (): Refusal =>
  new Refusal(429, 'too_many_messages', {
    zh: `每台设备每分钟最多发送 ${MAX_MESSAGES_A_MINUTE} 条同类消息。`,
    en: `A device can send at most ${MAX_MESSAGES_A_MINUTE} messages of one kind a minute.`,
  });

export const tooManyTypes = (): Refusal =>
  new Refusal(
    422,
    'too_many_types',
    {
      zh: `每台设备最多同时有 ${MAX_TYPES} 种读数和 ${MAX_TYPES} 种报警。`,
      en: `A device can have at most ${MAX_TYPES} types of reading, and of alarm, at a time.`,
    },
    'type',
  );

export const cameraAddressNeeded = (): Refusal =>
  invalidInput({ zh: '请填写摄像头地址。', en: 'A camera needs its address.' }, 'cameraUrl');

export const deviceRetired = (): Refusal =>
  new Refusal(409, 'device_retired', { zh: '此设备已停用。', en: 'This device is retired.' });

export const alreadyAcknowledged = (name: string): Refusal =>
  new Refusal(409, 'already_acknowledged', {
    zh: `${name} 已确认此报警。`,
    en: `${name} has already acknowledged this alarm.`,
  });

export const notConcluded = (): Refusal =>
  new Refusal(409, 'not_concluded', {
    zh: '请先填写处理结果，再解除报警。',
    en: 'Conclude this alarm with an outcome before clearing it.',
  });

export const stillReported = (): Refusal =>
  new Refusal(409, 'still_reported', {
    zh: '此报警仍在持续，恢复正常后会自动解除。',
    en: 'This alarm is still going on, and clears by itself when things are back to normal.',
  });
