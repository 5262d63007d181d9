import { Refusal } from '../common/refusal';

export const notACheckpoint = (): Refusal =>
  new Refusal(400, 'not_a_checkpoint', {
    zh: '这个文件不是校验点。请选择之前保存的 .json 文件。',
    en: 'This file is not a checkpoint. Choose a .json file that was saved earlier.',
  });

export const foreignCheckpoint = (): Refusal =>
  new Refusal(400, 'foreign_checkpoint', {
    zh: '这个校验点属于另一个单位。',
    en: 'This checkpoint belongs to another organisation.',
  });

export const verificationRunning = (askerName: string): Refusal =>
  new Refusal(409, 'verification_running', {
    zh: `${askerName}发起的校验正在进行，请等它结束。`,
    en: `A check that ${askerName} started is still running. Wait for it to end.`,
  });
